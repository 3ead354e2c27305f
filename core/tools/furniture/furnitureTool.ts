/** While the catalog is open, the pieces on the plan can still be picked and moved. */
import type { Tool } from '@/core/tools/types';

import { furnitureSelectable } from './selectable';

export const furnitureTool: Tool = {
  tap(at, context) {
    const hit = furnitureSelectable.hit(at, context);
    return hit?.distance === 0 && !context.locked ? { tool: 'select', selection: hit.selection } : {};
  },
  drag(from, context) {
    const hit = furnitureSelectable.hit(from, context);
    return hit?.distance === 0 ? furnitureSelectable.drag(hit.selection, from, context) : null;
  },
};
