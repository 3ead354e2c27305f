/** Tracks the numeric field being typed in, and which keypad serves it. */
import { focusSettlesInMs } from '@/services/device/FocusService';

export interface ActiveField {
  /** The Screen or Sheet that holds the field. */
  dock: string | null;
  /** A `size` is a length that also takes a piece's other sizes after it. */
  kind: 'length' | 'size' | 'number';
  press: (key: string) => void;
  /** Takes a laser meter's reading. */
  fill: (mm: number) => void;
  /** Commits what was typed, and stays focused. */
  settle: () => void;
  /** Commits what was typed, and blurs. */
  leave: () => void;
}

/** A field's question or refusal that nobody has answered. */
interface OpenObjection {
  dock: string | null;
  show: () => void;
}

interface KeypadPlace {
  id: string;
  dock: string | null;
  /** A dock's own keypad gives way to one that its content places. */
  isDefault: boolean;
}

interface KeypadView {
  id: string;
  kind: ActiveField['kind'];
  reading: string;
}

export class FieldTracker {
  private field: ActiveField | null = null;
  private reading = '';
  private places: KeypadPlace[] = [];
  private view: KeypadView | null = null;
  private linger: ReturnType<typeof setTimeout> | undefined;
  private isTouchClaimed = false;
  private readonly objections = new Set<OpenObjection>();
  private readonly listeners = new Set<() => void>();

  /** Without a touch screen, a keypad's place shows no keys. */
  constructor(readonly hasKeys: boolean) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  keypadView = (): KeypadView | null => this.view;

  activate(field: ActiveField, reading: string): void {
    clearTimeout(this.linger);
    this.field = field;
    this.reading = reading;
    this.refresh();
  }

  deactivate(field: ActiveField): void {
    if (this.field !== field) return;
    this.field = null;
    clearTimeout(this.linger);
    // The keypad outlasts a blur, so that the layout stays still for the tap that caused it and for the next field.
    this.linger = setTimeout(() => this.refresh(), focusSettlesInMs());
  }

  addKeypad(place: KeypadPlace): () => void {
    this.places = place.isDefault ? [...this.places, place] : [place, ...this.places];
    this.refresh();
    return () => {
      this.places = this.places.filter((other) => other !== place);
      this.refresh();
    };
  }

  /** Returns the way to say that it has been answered. */
  holdOpen(objection: OpenObjection): () => void {
    this.objections.add(objection);
    return () => void this.objections.delete(objection);
  }

  openObjectionIn = (dock: string | null): OpenObjection | undefined =>
    [...this.objections].find((objection) => objection.dock === dock);

  press = (key: string): void => this.field?.press(key);

  /** Gives a reading to the focused length field. False when there is none. */
  fillActiveField = (mm: number): boolean => {
    if (!this.field || this.field.kind === 'number') return false;
    this.field.fill(mm);
    return true;
  };

  /** Commits what was typed and puts the keypad away. */
  leaveActiveField = (): void => this.field?.leave();

  /** The active field and the keypad call this as a touch bubbles through them. */
  claimTouch = (): void => {
    this.isTouchClaimed = true;
  };

  /** Any other touch commits typed text at once, before it can select something else for the text to land on. */
  touchReachedRoot = (): void => {
    if (!this.isTouchClaimed) this.field?.settle();
    this.isTouchClaimed = false;
  };

  private refresh(): void {
    const { field, reading } = this;
    const place = field && this.places.find(({ dock }) => dock === field.dock);
    this.view = field && place ? { id: place.id, kind: field.kind, reading } : null;
    this.listeners.forEach((listener) => listener());
  }
}
