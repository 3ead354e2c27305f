/** The gate as the Editor uses it, with the furniture's real footprints. */
import { pieceSolids } from '@/core/furniture/footprint';
import type { Footprint } from '@/core/plan/edits/carry/furniture';
import { passGate } from '@/core/plan/gate';
import type { Proposal } from '@/core/plan/proposal';
import type { Refusal } from '@/core/plan/refusal';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

const footprint: Footprint = (piece) => pieceSolids(piece).flat();

export const gate = (before: Floor, proposal: Proposal, locked: boolean, units: Units): Floor | Refusal =>
  passGate(before, proposal, { locked, units, footprint });
