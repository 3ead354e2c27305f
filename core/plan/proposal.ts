/** What an edit hands to the gate. */
import type { Floor } from '@/types/plan';

import type { Motion } from './edits/carry/motion';
import { isRefusal, type Refusal } from './refusal';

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

/** An edit with a further change that moves no wall. */
export function amended(proposal: Proposal, change: (floor: Floor) => Floor): Proposal {
  if (isRefusal(proposal)) return proposal;
  return isWallEdit(proposal) ? { ...proposal, floor: change(proposal.floor) } : change(proposal);
}
