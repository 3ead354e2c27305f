/** The state and listeners that every MeterLink has. */
import type { MeterProblem, MeterState } from '@/types/meter';

type Listener<Value> = (value: Value) => void;

function listen<Value>(listeners: Set<Listener<Value>>, listener: Listener<Value>): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export class MeterEvents {
  state: MeterState = 'disconnected';
  private readonly readingListeners = new Set<Listener<number>>();
  private readonly stateListeners = new Set<Listener<MeterState>>();
  private readonly problemListeners = new Set<Listener<MeterProblem>>();

  onReading = (listener: Listener<number>): (() => void) => listen(this.readingListeners, listener);
  onState = (listener: Listener<MeterState>): (() => void) => listen(this.stateListeners, listener);
  onProblem = (listener: Listener<MeterProblem>): (() => void) => listen(this.problemListeners, listener);

  protected enter(state: MeterState): void {
    if (state === this.state) return;
    this.state = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  protected deliver(mm: number): void {
    this.readingListeners.forEach((listener) => listener(mm));
  }

  protected report(problem: MeterProblem): void {
    this.problemListeners.forEach((listener) => listener(problem));
  }
}
