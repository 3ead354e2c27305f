/** A MeterLink with scripted readings, for trying the app without a meter. */
import type { FoundMeter, MeterLink } from '@/types/meter';

import { MeterEvents } from './MeterEvents';

export const DEMO_METER: FoundMeter = { id: 'demo', name: 'Demo meter' };

const SCRIPT_MM = [3456, 2780, 4125, 915];

export class DemoLink extends MeterEvents implements MeterLink {
  private shots = 0;

  async scan(): Promise<FoundMeter[]> {
    return [DEMO_METER];
  }

  async connect(id: string): Promise<void> {
    this.shots = 0;
    this.enter('connecting');
    if (id === DEMO_METER.id) return this.enter('connected');
    this.disconnect();
    this.report('refused');
  }

  disconnect(): void {
    this.enter('disconnected');
  }

  /** Stands for the button on a real meter. */
  shoot = (): void => {
    if (this.state === 'connected') this.deliver(SCRIPT_MM[this.shots++ % SCRIPT_MM.length]);
  };
}
