/** What an edit hands to the gate. */
import type { Floor } from '@/types/plan';

import type { Motion } from './edits/carry/motion';
import { isRefusal, type Refusal } from './refusal';
import { settled } from './settle';

/** An edit that moves walls. It may neither open nor divide a room. */
export interface WallEdit {
  floor: Floor;
  /** In order. The gate carries the furniture by them. */
  motions: Motion[];
  /** The ids of the rooms that the user is resizing, whose change of size is no news. */
  own: string[];
  /** Where rooms were picked up: the floor with them in their new places, before any walls merged. Contents are judged from there. */
  laid?: Floor;
}

/** A plain floor is an edit that adds, removes or changes things where they stand. */
export type Proposal = Floor | WallEdit | Refusal;

export const isWallEdit = (proposal: Proposal): proposal is WallEdit => 'motions' in proposal;

export const floorOf = (proposal: Floor | WallEdit): Floor => (isWallEdit(proposal) ? proposal.floor : proposal);

/** A second edit on the result of the first, as one step. The rooms are found afresh in between. */
export function andThen(before: Floor, first: Proposal, next: (floor: Floor) => Proposal): Proposal {
  if (isRefusal(first)) return first;
  const second = next(settled(before, floorOf(first)));
  if (isRefusal(second) || !isWallEdit(first)) return second;
  if (!isWallEdit(second)) return { ...first, floor: second };
  return { floor: second.floor, motions: [...first.motions, ...second.motions], own: [...first.own, ...second.own] };
}

/** An edit with a further change that moves no wall. */
export function amended(proposal: Proposal, change: (floor: Floor) => Floor): Proposal {
  if (isRefusal(proposal)) return proposal;
  return isWallEdit(proposal) ? { ...proposal, floor: change(proposal.floor) } : change(proposal);
}
