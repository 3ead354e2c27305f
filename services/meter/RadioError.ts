/** A radio's failure whose cause the user can be told. */
import type { LinkProblem } from '@/types/meter';

export class RadioError extends Error {
  constructor(readonly problem: LinkProblem) {
    super(problem);
  }
}
