/** The open plan, its undo history, and what the user has in hand. */
import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { UNDO_STEPS } from '@/config/limits.config';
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
    selectMany: false,
    opening: { kind: 'door', leaf: 'single' },
    keepProportions: false,
  },
  selection: null,
  draft: null,
  panel: null,
  focus: { field: null, count: 0 },
};

interface FloorsEdit extends Omit<HistoryStep, 'otherFloorId'> {
  at: string;
  mergeKey?: string;
}

function plain<Payload = void>(reduce: (state: EditorState, payload: Payload) => Partial<EditorState>) {
  return (state: EditorState, { payload }: PayloadAction<Payload>): EditorState => ({
    ...state,
    ...reduce(state, payload),
  });
}

const unfocused = ({ focus }: EditorState): Partial<EditorState> => ({ focus: { ...focus, field: null } });

/** What was in hand belongs to the floor that is left. */
function onFloor(state: EditorState, floorId: string): Partial<EditorState> {
  if (floorId === state.floorId) return {};
  return {
    ...unfocused(state),
    floorId,
    selection: null,
    draft: null,
    tool: state.tool === 'underlay' ? 'select' : state.tool,
  };
}

function travel(state: EditorState, from: 'past' | 'future', at: string): Partial<EditorState> {
  const step = state[from].at(-1);
  if (!step || !state.plan) return {};
  const to = from === 'past' ? 'future' : 'past';
  return {
    plan: { ...state.plan, floors: step.floors, modifiedAt: at },
    ...onFloor(state, step.floorId),
    [from]: state[from].slice(0, -1),
    [to]: [...state[to], { floors: state.plan.floors, floorId: step.otherFloorId, otherFloorId: step.floorId }],
    mergeKey: null,
    draft: null,
    ...unfocused(state),
  };
}

const editorSlice = createSlice({
  name: 'editor',
  initialState: CLOSED,
  reducers: {
    planOpened: plain<Plan>(({ timesOpened }, plan) => {
      const isEmpty = plan.floors.every(
        (floor) => floor.walls.length + floor.rooms.length + floor.furniture.length === 0 && !floor.underlay,
      );
      return {
        ...CLOSED,
        plan,
        timesOpened: timesOpened + 1,
        floorId: plan.floors[0].id,
        tool: isEmpty && !plan.locked ? 'room' : 'select',
      };
    }),
    planClosed: plain(() => CLOSED),
    /** Changes that Undo leaves alone. */
    planAmended: plain<Partial<Pick<Plan, 'name' | 'locked'>> & Pick<Plan, 'modifiedAt'>>(({ plan }, change) =>
      plan ? { plan: { ...plan, ...change } } : {},
    ),
    /** Dispatched only by the edit thunks, which pass the change through the gate first. */
    floorsEdited: plain<FloorsEdit>((state, { floors, floorId, at, mergeKey = null }) => {
      if (!state.plan) return {};
      const merges = mergeKey !== null && mergeKey === state.mergeKey;
      const before = { floors: state.plan.floors, floorId: state.floorId, otherFloorId: floorId };
      return {
        plan: { ...state.plan, floors, modifiedAt: at },
        ...onFloor(state, floorId),
        past: merges ? state.past : [...state.past.slice(1 - UNDO_STEPS), before],
        future: [],
        mergeKey,
        draft: null,
      };
    }),
    floorShown: plain<string>(onFloor),
    undone: plain<string>((state, at) => travel(state, 'past', at)),
    redone: plain<string>((state, at) => travel(state, 'future', at)),
    toolChosen: plain<ToolName>((state, tool) => ({
      ...unfocused(state),
      tool,
      draft: null,
      // A new piece goes into the selected room.
      selection: tool === 'furniture' && state.selection?.kind === 'room' ? state.selection : null,
      panel: tool === 'furniture' ? 'catalog' : null,
    })),
    optionsChanged: plain<Partial<ToolOptions>>(({ options }, change) => ({ options: { ...options, ...change } })),
    /** Selecting something shows its Inspector in place of any other panel. */
    selected: plain<Selection | null>((state, selection) => ({
      ...unfocused(state),
      selection,
      mergeKey: null,
      panel: selection ? null : state.panel,
    })),
    focusRequested: plain<string>(({ focus }, field) => ({ focus: { field, count: focus.count + 1 } })),
    draftChanged: plain<Draft | null>((_, draft) => ({ draft })),
    panelShown: plain<PanelName | null>((state, panel) => ({ ...unfocused(state), panel })),
  },
});

export const editorActions = editorSlice.actions;

const CASES = new Map<string, (state: EditorState, action: never) => EditorState>(
  Object.entries(editorSlice.caseReducers).map(([name, reduce]) => [`${editorSlice.name}/${name}`, reduce]),
);

/** The slice's cases without Immer, which would walk and freeze every list of the plan. Frozen lists are slow to read. */
export const editorReducer = (state = CLOSED, action: UnknownAction): EditorState =>
  CASES.get(action.type)?.(state, action as never) ?? state;
