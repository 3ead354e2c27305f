/** Ids for new objects. */
import { v4 } from 'uuid';

export const newId = (): string => v4();
