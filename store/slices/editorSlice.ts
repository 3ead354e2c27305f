/** The open plan, its undo history, and what the user has in hand. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { UNDO_STEPS } from '@/config/limits.config';
import { lastWidthsIn } from '@/core/plan/edits/openings/placeOpening';
import type { Draft, PanelName, Selection, ToolName, ToolOptions } from '@/types/editor';
import type { Floor, Plan } from '@/types/plan';

/** The drawing as it stood, and the floor that was showing. */
interface HistoryStep {
  floors: Floor[];
  floorId: string;
  /** The floor to show when this step is reversed again. */
  otherFloorId: string;
}

interface EditorState {
  plan: Plan | null;
  /** Each opening starts with a fresh, fitted view. */
  timesOpened: number;
  floorId: string;
  past: HistoryStep[];
  future: HistoryStep[];
  /** Edits in a row with the same key, like the steps of a slider, are one undo step. */
  mergeKey: string | null;
  tool: ToolName;
  options: ToolOptions;
  selection: Selection | null;
  draft: Draft | null;
  panel: PanelName | null;
  /** The panel's field that was last asked to be ready for typing. `count` makes each request new. */
  focus: { field: string | null; count: number };
}

const CLOSED: EditorState = {
  plan: null,
  timesOpened: 0,
  floorId: '',
  past: [],
  future: [],
  mergeKey: null,
  tool: 'select',
  options: {
    roomWalls: true,
    arc: false,
    measureOutside: false,
    selectMany: false,
    opening: { kind: 'door', leaf: 'single' },
    proportionedIds: [],
    openingWidths: {},
  },
  selection: null,
  draft: null,
  panel: null,
  focus: { field: null, count: 0 },
};

export type PlanAmendment = Partial<Pick<Plan, 'name' | 'locked' | 'headline' | 'title' | 'subtitle'>> &
  Pick<Plan, 'modifiedAt'>;

interface FloorsEdit extends Omit<HistoryStep, 'otherFloorId'> {
  at: string;
  mergeKey?: string;
}

/** What was in hand belongs to the floor that is left. */
function showFloor(state: EditorState, floorId: string): void {
  if (floorId === state.floorId) return;
  state.floorId = floorId;
  state.selection = null;
  state.draft = null;
  state.focus.field = null;
  if (state.tool === 'underlay') state.tool = 'select';
}

/** Goes to the newest step of `from`, and leaves the way back on `to`. */
function takeStep(state: EditorState, from: HistoryStep[], to: HistoryStep[], at: string): void {
  const step = from.pop();
  if (!step || !state.plan) return;
  to.push({ floors: state.plan.floors, floorId: step.otherFloorId, otherFloorId: step.floorId });
  state.plan.floors = step.floors;
  state.plan.modifiedAt = at;
  showFloor(state, step.floorId);
  state.mergeKey = null;
  state.draft = null;
  state.focus.field = null;
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState: CLOSED,
  reducers: {
    planOpened({ timesOpened }, { payload: plan }: PayloadAction<Plan>): EditorState {
      const isEmpty = plan.floors.every(
        (floor) => floor.walls.length + floor.rooms.length + floor.furniture.length === 0 && !floor.underlay,
      );
      return {
        ...CLOSED,
        plan,
        timesOpened: timesOpened + 1,
        floorId: plan.floors[0].id,
        options: { ...CLOSED.options, openingWidths: lastWidthsIn(plan) },
        tool: isEmpty && !plan.locked ? 'room' : 'select',
      };
    },
    planClosed: () => CLOSED,
    /** Changes that Undo leaves alone. */
    planAmended({ plan }, { payload }: PayloadAction<PlanAmendment>) {
      if (plan) Object.assign(plan, payload);
    },
    /** Dispatched only by the edit thunks, which pass the change through the gate first. */
    floorsEdited(state, { payload: { floors, floorId, at, mergeKey } }: PayloadAction<FloorsEdit>) {
      if (!state.plan) return;
      if (mergeKey === undefined || mergeKey !== state.mergeKey) {
        state.past.push({ floors: state.plan.floors, floorId: state.floorId, otherFloorId: floorId });
        if (state.past.length > UNDO_STEPS) state.past.shift();
      }
      state.plan.floors = floors;
      state.plan.modifiedAt = at;
      showFloor(state, floorId);
      state.future = [];
      state.mergeKey = mergeKey ?? null;
      state.draft = null;
    },
    floorShown(state, { payload: floorId }: PayloadAction<string>) {
      showFloor(state, floorId);
    },
    undone(state, { payload: at }: PayloadAction<string>) {
      takeStep(state, state.past, state.future, at);
    },
    redone(state, { payload: at }: PayloadAction<string>) {
      takeStep(state, state.future, state.past, at);
    },
    toolChosen(state, { payload: tool }: PayloadAction<ToolName>) {
      state.tool = tool;
      state.draft = null;
      state.focus.field = null;
      // A new piece goes into the selected room.
      if (tool !== 'furniture' || state.selection?.kind !== 'room') state.selection = null;
      state.panel = tool === 'furniture' ? 'catalog' : null;
    },
    optionsChanged({ options }, { payload }: PayloadAction<Partial<ToolOptions>>) {
      Object.assign(options, payload);
    },
    /** Selecting something shows its Inspector in place of any other panel. */
    selected(state, { payload: selection }: PayloadAction<Selection | null>) {
      state.selection = selection;
      state.mergeKey = null;
      state.focus.field = null;
      if (selection) state.panel = null;
    },
    focusRequested({ focus }, { payload: field }: PayloadAction<string>) {
      focus.field = field;
      focus.count += 1;
    },
    draftChanged(state, { payload: draft }: PayloadAction<Draft | null>) {
      state.draft = draft;
    },
    panelShown(state, { payload: panel }: PayloadAction<PanelName | null>) {
      state.panel = panel;
      state.focus.field = null;
    },
  },
});

export const editorActions = editorSlice.actions;
