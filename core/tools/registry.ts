/** The tools by name, and what every tool shares: the selection's grips and the Lock. */
import { LOCKED } from '@/core/plan/gate';
import type { ToolName } from '@/types/editor';
import type { Point } from '@/types/geometry';

import { furnitureTool } from './furniture/furnitureTool';
import { measureTool } from './markup/measureTool';
import { noteTool } from './markup/noteTool';
import { openingTool } from './openings/openingTool';
import { overruledMarks } from './report';
import { roomTool } from './rooms/roomTool';
import { SELECTABLES } from './select/kinds';
import { gripAt, gripsOf, selectTool } from './select/selectTool';
import type { Drag, Mark, Outcome, Tool, ToolContext } from './types';
import { underlayTool } from './underlay/underlayTool';
import { wallTool } from './walls/wallTool';

interface ToolEntry {
  tool: Tool;
  /** Lock stops it altogether. */
  buildsLayout: boolean;
  /** The selection's grips come before the tool. A tool that draws from corners can't spare them. */
  hasGrips: boolean;
}

const TOOLS: Record<ToolName, ToolEntry> = {
  select: { tool: selectTool, buildsLayout: false, hasGrips: true },
  wall: { tool: wallTool, buildsLayout: true, hasGrips: false },
  room: { tool: roomTool, buildsLayout: true, hasGrips: false },
  opening: { tool: openingTool, buildsLayout: true, hasGrips: false },
  furniture: { tool: furnitureTool, buildsLayout: true, hasGrips: true },
  measure: { tool: measureTool, buildsLayout: false, hasGrips: false },
  note: { tool: noteTool, buildsLayout: false, hasGrips: false },
  underlay: { tool: underlayTool, buildsLayout: true, hasGrips: false },
};

export function tapWith(name: ToolName, at: Point, context: ToolContext): Outcome {
  const { tool, buildsLayout, hasGrips } = TOOLS[name];
  if (buildsLayout && context.locked) return { floor: LOCKED };
  return (hasGrips ? gripAt(at, 'tap', context)?.tap?.() : null) ?? tool.tap(at, context);
}

/** Null pans the view. */
export function dragWith(name: ToolName, from: Point, context: ToolContext): Drag | null {
  const { tool, buildsLayout, hasGrips } = TOOLS[name];
  if (buildsLayout && context.locked) return () => ({ floor: LOCKED });
  return (hasGrips ? gripAt(from, 'drag', context)?.drag?.(from) : null) ?? tool.drag(from, context);
}

/** What shows over the plan for the selection and the tool's draft. */
export function marksWith(name: ToolName, context: ToolContext): Mark[] {
  const { tool, hasGrips } = TOOLS[name];
  const { selection } = context;
  return [
    ...overruledMarks(context),
    ...(selection ? SELECTABLES[selection.kind].marks(selection, context) : []),
    ...(hasGrips ? gripsOf(context).map(({ mark }) => mark) : []),
    ...(tool.marks?.(context) ?? []),
  ];
}
