/** Calibrates and moves the underlay. */
import type { Tool } from './types';

export const underlayTool: Tool = { tap: () => ({}), drag: () => null };
