/** How a local stand-in answers its next call. The first outcome is the usual one, and returns after each call. */

export class OutcomeScript<Outcome extends string> {
  private coming: Outcome;
  private readonly listeners = new Set<() => void>();

  constructor(readonly outcomes: readonly Outcome[]) {
    this.coming = outcomes[0];
  }

  readonly peek = (): Outcome => this.coming;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setNext(outcome: Outcome): void {
    this.coming = outcome;
    this.listeners.forEach((listener) => listener());
  }

  take(): Outcome {
    const outcome = this.coming;
    this.setNext(this.outcomes[0]);
    return outcome;
  }
}
