/**
 * Keeps the user's place. A panel or an edit only borrows the camera, to show what is being worked on, and the view that
 * the user chose comes back when the room for it does.
 */
import {
  boxHeight,
  boxHolds,
  boxWidth,
  EMPTY_BOX,
  growBox,
  isEmptyBox,
  joinBoxes,
  overlapOf,
} from '@/core/geometry/box';
import { filling, recentred, viewedBox, type Camera, type Size } from '@/core/geometry/camera';
import type { Box, Point } from '@/types/geometry';

import { framing, REVEAL_MARGIN_PX, showing, type Viewport } from './viewport';

/** A thing counts as whole in the view though this much of it lies beyond the edge. */
const SLACK_PX = 48;
/** An edit that shrinks the plan by this factor, to less than this share of the view, has put a slip right. */
const SLIP = { factor: 4, share: 0.4 };
/** The space round a plan that is framed after a slip, as a share of its size. */
const SLIP_SURROUND = 0.2;

/** What is being worked on. The key is empty where there is nothing. */
export interface Subject {
  key: string;
  box: Box;
  /** Where the finger chose it. */
  near?: Point;
}

export const NO_SUBJECT: Subject = { key: '', box: EMPTY_BOX };

interface Change {
  subject: Subject;
  /** Everything on the floor. */
  bounds: Box;
  isEdit: boolean;
  /** What a finger has just touched is in sight already. */
  isByFinger: boolean;
}

const extentOf = (box: Box): number => (isEmptyBox(box) ? 0 : Math.max(boxWidth(box), boxHeight(box)));

export class PlaceKeeper {
  private subject = NO_SUBJECT;
  private isSubjectEdited = false;
  /** The camera before an edit of the subject moved it, and the one that the edit led to. */
  private detour: { from: Camera; to: Camera } | null = null;
  /** The canvas with no panel. */
  private fullSize: Size = { width: 0, height: 0 };

  constructor(
    private readonly viewport: Viewport,
    private bounds: Box,
  ) {}

  /** `isHeld`: a finger is on the canvas, and the plan must not move under it. */
  resize(size: Size, isHeld: boolean): void {
    const { viewport, fullSize } = this;
    const old = viewport.size;
    const camera = viewport.camera.get();
    const wasWhole = this.isWhole(this.subject.box);
    const isTurned = size.width !== old.width && size.height !== old.height;
    this.fullSize = isTurned
      ? size
      : { width: Math.max(size.width, fullSize.width), height: Math.max(size.height, fullSize.height) };
    viewport.size = size;
    if (!old.width) return;
    if (isHeld) return viewport.settle();
    if (!isTurned && (size.width < old.width || size.height < old.height)) {
      return viewport.show(this.fittedTo(camera, old, wasWhole));
    }
    const { chosen } = viewport;
    const hasMoreRoom = size.width >= chosen.size.width && size.height >= chosen.size.height;
    if (chosen.framed && (isTurned || hasMoreRoom))
      viewport.chosen = { ...chosen, camera: framing(chosen.framed, size), size };
    else if (isTurned) viewport.chosen = { ...chosen, camera: recentred(chosen.camera, chosen.size, size), size };
    viewport.show(this.fittedTo(viewport.chosen.camera, viewport.chosen.size, wasWhole));
  }

  follow({ subject, bounds, isEdit, isByFinger }: Change): void {
    const { viewport } = this;
    const isNew = subject.key !== this.subject.key;
    const wasWhole = this.isWhole(this.subject.box);
    const hasShrunk = extentOf(this.bounds) > SLIP.factor * extentOf(bounds);
    if (isNew && this.isSubjectEdited && wasWhole && !hasShrunk) this.keepInChosenView(this.subject.box);
    if (isEdit) viewport.chosen = { ...viewport.chosen, framed: null };
    if (isNew) this.detour = null;
    this.isSubjectEdited = isEdit || (!isNew && this.isSubjectEdited);
    this.subject = subject;
    this.bounds = bounds;
    if (isByFinger) return;
    if (hasShrunk && this.isSpeck(bounds)) return viewport.frame(growBox(bounds, SLIP_SURROUND * extentOf(bounds)));
    if (!isNew && !(isEdit && wasWhole)) return;
    const camera = viewport.camera.get();
    const from = this.detour?.to === camera && this.detour.from.mmPerPx < camera.mmPerPx ? this.detour.from : camera;
    this.detour = { from, to: showing(from, subject.box, viewport.size) };
    if (this.detour.to !== camera) viewport.show(this.detour.to);
  }

  private isWhole(box: Box): boolean {
    return boxHolds(growBox(this.viewport.visibleBox(), SLACK_PX * this.viewport.camera.get().mmPerPx), box);
  }

  private isSpeck(bounds: Box): boolean {
    const { camera, size } = this.viewport.chosen;
    const extentPx = extentOf(bounds) / camera.mmPerPx;
    return extentPx > 0 && extentPx < SLIP.share * Math.min(size.width, size.height);
  }

  private keepInChosenView(box: Box): void {
    const { viewport, fullSize } = this;
    const camera = showing(viewport.chosen.camera, box, fullSize);
    if (camera !== viewport.chosen.camera) viewport.chosen = { camera, size: fullSize, framed: null };
  }

  /** The nearest camera, at the canvas's present size, to one that suited another size. */
  private fittedTo(from: Camera, oldSize: Size, showsWhole: boolean): Camera {
    const { size } = this.viewport;
    const { key, box, near } = this.subject;
    const view = viewedBox(from, oldSize);
    const seen = overlapOf(this.bounds, view);
    let camera = from;
    if (!boxHolds(viewedBox(from, size), seen)) {
      const isBeside = size.width < oldSize.width;
      // The middle of the view stays the middle, unless that would slide a selection away for no gain.
      const panned = filling(
        isBeside && showsWhole && key ? from : recentred(from, oldSize, size),
        joinBoxes(seen, showsWhole ? box : EMPTY_BOX),
        size,
        REVEAL_MARGIN_PX,
      );
      const axis = isBeside ? 'x' : 'y';
      const shiftPx = Math.round((panned[axis] - from[axis]) / from.mmPerPx);
      camera = { ...from, [axis]: from[axis] + shiftPx * from.mmPerPx };
      // A side panel with nothing selected is about the whole plan, and a tablet has the room to keep showing it.
      if (isBeside && !key && boxHolds(view, this.bounds)) camera = showing(camera, seen, size);
    }
    if (showsWhole) return showing(camera, box, size);
    return near ? showing(camera, { minX: near.x, minY: near.y, maxX: near.x, maxY: near.y }, size) : camera;
  }
}
