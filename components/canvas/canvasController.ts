/** Joins the viewport, the fingers and the tools to the store, and keeps what is being worked on in sight. */
import type { Repeater } from '@/components/interactive/touchGuard';
import type { CanvasHandle, Carry } from '@/contexts/CanvasContext';
import { floorBounds } from '@/core/drawing/drawFloor';
import { boxesTouch, boxHasPoint, boxOf, EMPTY_BOX, growBox, isEmptyBox, joinBoxes } from '@/core/geometry/box';
import type { Size } from '@/core/geometry/camera';
import { sub } from '@/core/geometry/vector';
import { underlayCorners } from '@/core/plan/underlayShape';
import { SELECTABLES } from '@/core/tools/select/kinds';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import type { AppStore } from '@/store';
import { openFloor, selectFloor, selectFloorBelow, selectSelection } from '@/store/editorSelectors';
import { selectPacks } from '@/store/slices/purchasesSlice';
import type { Box, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { NO_SUBJECT, PlaceKeeper, type Subject } from './placeKeeper';
import { Signal } from './signal';
import { ToolSession } from './toolSession';
import type { Tip, Touch } from './touch/contacts';
import { Fingers } from './touch/fingers';
import { Viewport } from './viewport';

const FLASH_MS = 3500;
/** Room beyond a chain's end for the next swipe to begin. */
const CHAIN_END_PX = 24;
/** A phone's keyboard leaves less than this for a while, and fitting the plan to that would make it a speck. */
const SLIVER_PX = 120;

/** An empty floor is about to be drawn over the one below. */
function contentBounds({ floor, below }: Pick<ToolContext, 'floor' | 'below'>): Box {
  const own = joinBoxes(floorBounds(floor), boxOf(floor.underlay ? underlayCorners(floor.underlay) : []));
  return isEmptyBox(own) && below ? contentBounds({ floor: below }) : own;
}

export class CanvasController implements CanvasHandle {
  readonly viewport = new Viewport();
  readonly session: ToolSession;
  readonly fingers: Fingers;
  /** Marks that show until their time is up or the floor changes. */
  readonly flashed = new Signal<{ marks: Mark[]; floor: Floor } | null>(null);
  readonly touchCount = new Signal(0);
  visibleBox = this.viewport.visibleBox;
  reveal = this.viewport.reveal;
  frame = this.viewport.frame;
  zoomOut = this.viewport.zoomOut;

  private floor: Floor;
  private readonly place: PlaceKeeper;
  private isApplying = false;

  constructor(
    private readonly store: AppStore,
    onOutcome: (outcome: Outcome) => void,
  ) {
    this.floor = openFloor(selectFloor(store.getState()));
    this.place = new PlaceKeeper(this.viewport, contentBounds({ floor: this.floor }));
    const apply = (outcome: Outcome): void => {
      this.isApplying = true;
      onOutcome(outcome);
      this.isApplying = false;
    };
    this.session = new ToolSession({ tool: () => store.getState().editor.tool, context: this.toolContext, apply });
    this.fingers = new Fingers(this.viewport, this.session, () => store.getState().editor.tool === 'note');
  }

  toolContext = (): ToolContext => {
    const state = this.store.getState();
    const { options, draft, plan } = state.editor;
    const { mmPerPx } = this.viewport.camera.get();
    const floor = selectFloor(state) ?? this.floor;
    return {
      floor,
      below: selectFloorBelow(state),
      settings: state.settings,
      options,
      selection: selectSelection(state),
      draft,
      locked: !!plan?.locked,
      packs: selectPacks(state),
      mmPerPx,
      sight: this.viewport.sight(),
    };
  };

  mount(view: Repeater): void {
    this.fingers.view = view;
  }

  press(touches: Touch[], tip: Tip): void {
    this.touchCount.set(this.touchCount.get() + 1);
    this.fingers.press(touches, tip);
  }

  cancelDrag(): boolean {
    const wasDragging = this.session.isRunning;
    if (wasDragging) this.fingers.abandon();
    this.session.cancel();
    return wasDragging;
  }

  fit = (): void => this.frame(contentBounds(this.toolContext()));

  resize(size: Size): void {
    if (!size.width || !size.height) return;
    const isFirst = !this.viewport.picture.get();
    const old = this.viewport.size;
    if (!isFirst && (size.height < SLIVER_PX || (size.width === old.width && size.height === old.height))) return;
    this.place.resize(size, this.fingers.isBusy);
    if (isFirst) this.fit();
  }

  /** Call on every change of the store. */
  follow = (): void => {
    const context = this.toolContext();
    const { floor } = context;
    const before = this.floor;
    this.floor = floor;
    const isNewFloor = floor.id !== before.id;
    const isReady = !!this.viewport.picture.get();
    const bounds = contentBounds(context);
    this.place.follow({
      subject: this.subjectIn(context),
      bounds,
      isEdit: floor !== before,
      isByFinger: this.isApplying || this.fingers.isBusy || isNewFloor || !isReady,
    });
    // Floors lie one above the other, so the view stays unless it would show nothing of this one.
    if (isNewFloor && isReady && !isEmptyBox(bounds) && !boxesTouch(bounds, this.visibleBox())) this.fit();
  };

  flash(marks: Mark[]): void {
    const flashed = { marks, floor: this.toolContext().floor };
    this.flashed.set(flashed);
    setTimeout(() => this.flashed.get() === flashed && this.flashed.set(null), FLASH_MS);
  }

  carry(drag: Drag): Carry {
    const origin = this.fingers.view?.getBoundingClientRect();
    let isOver = false;
    const onCanvas = (at: Point): Point | null => {
      const point = origin && this.viewport.toPlan(sub(at, origin));
      const inside = point && boxHasPoint(this.visibleBox(), point) ? point : null;
      if (inside && !isOver) this.session.run(drag);
      if (!inside && isOver) this.session.cancel();
      isOver = !!inside;
      return inside;
    };
    return {
      move: (at) => {
        const point = onCanvas(at);
        if (point) this.session.move(point);
      },
      drop: (at) => {
        const point = onCanvas(at);
        if (point) this.session.end(point);
      },
      cancel: () => this.session.cancel(),
    };
  }

  private subjectIn({ floor, selection, draft, mmPerPx }: ToolContext): Subject {
    const { tool, panel } = this.store.getState().editor;
    if (selection) {
      const box = SELECTABLES[selection.kind].bounds(selection, floor);
      const key = selection.ids.join();
      // Behind a list, such as the catalog, a selected room is only where the next piece goes.
      return panel ? { key, box: EMPTY_BOX } : { key, box, near: selection.near };
    }
    if (draft?.kind === 'chain') {
      const ends = [draft.last?.laid.face.start, draft.last?.laid.end ?? draft.end].filter((end) => !!end);
      return { key: draft.kind, box: growBox(boxOf(ends), CHAIN_END_PX * mmPerPx) };
    }
    if (draft) return { key: draft.kind, box: EMPTY_BOX };
    return floor.underlay?.pxPerMm === null && tool === 'underlay'
      ? { key: floor.underlay.id, box: boxOf(underlayCorners(floor.underlay)) }
      : NO_SUBJECT;
  }
}
