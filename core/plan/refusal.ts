/** Why an edit was not made, in words for the user. */

export interface Refusal {
  refusal: string;
}

export const refuse = (refusal: string): Refusal => ({ refusal });

export const isRefusal = (result: object): result is Refusal => 'refusal' in result;

export const WALLS_IN_THE_WAY = refuse('Other walls are in the way');
