/** What touches the canvas, and which of it is meant: a finger or a pen, or only a hand that rests there. */
import { distance } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

/** Two fingers of one gesture land within this time. */
const TOGETHER_MS = 300;
/** A resting hand shifts less than this. */
const STIR_PX = 24;
const STOPPED_PX = 4;
/** A contact that stays put while another travels this far is no part of a pinch. */
const LEFT_BEHIND_PX = 72;
/** A contact this broad is a palm, and one of `beside` is if it is also twice as broad as another. */
const PALM_PX = { alone: 100, beside: 60 };

/** A raw touch, in canvas pixels. */
export interface Touch extends Point {
  id: number;
  absoluteX: number;
  absoluteY: number;
}

export interface Tip {
  isPen: boolean;
  /** In pixels, or 0 where the system doesn't tell. */
  breadth: number;
}

export interface Contact extends Tip {
  /** One that rests can still turn out to be meant. One that is ignored stays so until it lifts. */
  role: 'active' | 'resting' | 'ignored';
  at: Touch;
  start: Touch;
  /** Where it was when the latest contact landed. */
  anchor: Point;
  landedAt: number;
}

const dwarfs = (a: Tip, b: Tip): boolean => a.breadth >= PALM_PX.beside && a.breadth > 2 * b.breadth;
const travel = ({ at, anchor }: Contact): number => distance(at, anchor);

export class Contacts {
  private readonly byId = new Map<number, Contact>();

  withRole(role: Contact['role']): Contact[] {
    return [...this.byId.values()].filter((contact) => contact.role === role);
  }

  get hasPen(): boolean {
    return this.withRole('active').some(({ isPen }) => isPen);
  }

  /** Sorts a new contact and those already down. While one draws, a latecomer rests. */
  add(touch: Touch, tip: Tip, isDrawing: boolean): Contact {
    const landedAt = Date.now();
    const active = this.withRole('active');
    const added: Contact = { ...tip, role: 'active', at: touch, start: touch, anchor: touch, landedAt };
    const isLate = (other: Contact): boolean => landedAt - other.landedAt > TOGETHER_MS;
    if (tip.breadth >= PALM_PX.alone || active.some((other) => other.isPen || dwarfs(tip, other))) {
      added.role = 'ignored';
    } else {
      for (const other of this.byId.values()) {
        other.anchor = other.at;
        if (tip.isPen || dwarfs(other, tip)) other.role = 'ignored';
        else if (other.role !== 'active' || !isLate(other)) continue;
        else if (distance(other.start, other.at) < STIR_PX) other.role = 'resting';
        else if (isDrawing) added.role = 'resting';
      }
    }
    this.byId.set(touch.id, added);
    return added;
  }

  move(touch: Touch): Contact | undefined {
    const contact = this.byId.get(touch.id);
    if (contact) contact.at = touch;
    return contact;
  }

  remove(id: number): void {
    this.byId.delete(id);
  }

  clear(): void {
    this.byId.clear();
  }

  ignoreAll(): void {
    for (const contact of this.byId.values()) contact.role = 'ignored';
  }

  /** A second finger has joined, and the first has stopped for it. Beside a palm it would have drawn on. */
  isInterrupted(): boolean {
    const [lead] = this.withRole('active');
    const hasJoined = (contact: Contact): boolean => contact.landedAt > lead.landedAt;
    return !!lead && travel(lead) < STOPPED_PX && this.withRole('resting').some(hasJoined);
  }

  /** A resting contact that has begun to move in earnest beside the one that is active. */
  stirred(): Contact | undefined {
    const [lead] = this.withRole('active');
    const led = lead ? travel(lead) : 0;
    const resting = this.withRole('resting');
    const found = resting.find((contact) => travel(contact) > Math.max(STIR_PX, led / 2));
    if (!found && led > LEFT_BEHIND_PX) for (const contact of resting) contact.role = 'ignored';
    return lead && found;
  }
}
