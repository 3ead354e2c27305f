/** Joins the viewport, the fingers and the tools to the store, and keeps what is being worked on in sight. */
import type { Repeater } from '@/components/interactive/touchGuard';
import type { CanvasHandle, Carry } from '@/contexts/CanvasContext';
import { floorBounds } from '@/core/drawing/drawFloor';
import { boxHasPoint, boxHolds, boxOf, EMPTY_BOX, growBox, joinAll, overlapOf } from '@/core/geometry/box';
import { viewedBox, type Size } from '@/core/geometry/camera';
import { sub } from '@/core/geometry/vector';
import { layOutChain } from '@/core/plan/edits/walls/chain';
import { isPresent, roomBox, roomsNear } from '@/core/plan/rooms/shape';
import { underlayCorners } from '@/core/plan/underlayShape';
import { SELECTABLES } from '@/core/tools/select/kinds';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import type { AppStore } from '@/store';
import { openFloor, selectFloor, selectSelection } from '@/store/editorSelectors';
import { selectPacks } from '@/store/purchasesSlice';
import type { Box, Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';

import { Fingers } from './fingers';
import { Signal } from './signal';
import { ToolSession } from './toolSession';
import { Viewport } from './viewport';

const FLASH_MS = 3500;
/** Room beyond a chain's end for the next swipe to begin. */
const CHAIN_END_PX = 24;
/** A phone's keyboard leaves less than this for a while, and fitting the plan to that would make it a speck. */
const SLIVER_PX = 120;

export class CanvasController implements CanvasHandle {
  readonly viewport = new Viewport();
  readonly session: ToolSession;
  readonly fingers: Fingers;
  /** Marks that show until their time is up or the floor changes. */
  readonly flashed = new Signal<{ marks: Mark[]; floor: Floor } | null>(null);
  visibleBox = this.viewport.visibleBox;
  reveal = this.viewport.reveal;
  frame = this.viewport.frame;
  zoomOut = this.viewport.zoomOut;

  private floor: Floor;
  private subject = { key: '', box: EMPTY_BOX };
  /** The canvas's height with no sheet under it. */
  private fullHeight = 0;
  private isApplying = false;

  constructor(
    private readonly store: AppStore,
    onOutcome: (outcome: Outcome) => void,
  ) {
    this.floor = openFloor(selectFloor(store.getState()));
    const apply = (outcome: Outcome): void => {
      this.isApplying = true;
      onOutcome(outcome);
      this.isApplying = false;
    };
    this.session = new ToolSession({ tool: () => store.getState().editor.tool, context: this.toolContext, apply });
    this.fingers = new Fingers(this.viewport, this.session);
  }

  toolContext = (): ToolContext => {
    const state = this.store.getState();
    const { options, draft, plan } = state.editor;
    const { mmPerPx } = this.viewport.camera.get();
    const floor = selectFloor(state) ?? this.floor;
    return {
      floor,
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

  cancelDrag(): boolean {
    const wasDragging = this.session.isRunning;
    if (wasDragging) this.fingers.abandon();
    this.session.cancel();
    return wasDragging;
  }

  fit = (): void => {
    const { floor } = this.toolContext();
    this.frame(joinAll([floorBounds(floor), boxOf(floor.underlay ? underlayCorners(floor.underlay) : [])]));
  };

  /** The view stays anchored at its top left, and moves only if a panel would hide the selection or, with none, a room. */
  resize(size: Size): void {
    const { viewport } = this;
    if (!size.width || !size.height) return;
    const isFirst = !viewport.picture.get();
    if (!isFirst && size.height < SLIVER_PX) return;
    const wanted = this.subject.key ? overlapOf(this.subject.box, this.visibleBox()) : this.roomsInSight(size);
    this.fullHeight = size.width === viewport.size.width ? Math.max(this.fullHeight, size.height) : size.height;
    viewport.size = size;
    if (isFirst) return this.fit();
    if (!this.fingers.isBusy) viewport.reveal(wanted);
    viewport.settle();
  }

  /** Call on every change of the store. */
  follow = (): void => {
    const { floor, selection, draft, mmPerPx } = this.toolContext();
    const isEdited = floor !== this.floor;
    const isNewFloor = floor.id !== this.floor.id;
    const before = this.subject;
    this.floor = floor;
    this.subject = { key: selection?.ids.join() ?? draft?.kind ?? '', box: EMPTY_BOX };
    if (selection) this.subject.box = SELECTABLES[selection.kind].bounds(selection, floor);
    else if (draft?.kind === 'chain') {
      const { corners } = layOutChain(draft);
      this.subject.box = growBox(boxOf(corners.slice(-2)), CHAIN_END_PX * mmPerPx);
    } else if (!draft && floor.underlay?.pxPerMm === null && this.store.getState().editor.tool === 'underlay') {
      this.subject = { key: floor.underlay.id, box: boxOf(underlayCorners(floor.underlay)) };
    }
    if (!this.viewport.picture.get()) return;
    if (isNewFloor) return this.fit();
    // What a finger has just touched is in sight. A panel's edit may have put it out of sight.
    if (this.isApplying || this.fingers.isBusy) return;
    const isNew = before.key !== this.subject.key;
    const wasWhole = boxHolds(growBox(this.visibleBox(), 2 * CHAIN_END_PX * mmPerPx), before.box);
    if (isNew || (isEdited && wasWhole)) this.reveal(this.subject.box);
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

  /** When a taller sheet follows a short one, the rooms that the short one cut into count too. */
  private roomsInSight(next: Size): Box {
    const { camera, size } = this.viewport;
    const view = viewedBox(camera.get(), next.height < size.height ? { ...size, height: this.fullHeight } : size);
    const boxes = roomsNear(this.floor.rooms, this.visibleBox()).filter(isPresent).map(roomBox);
    return joinAll(boxes.filter((box) => boxHolds(view, box)));
  }
}
