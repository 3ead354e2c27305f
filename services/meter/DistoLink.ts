/** The MeterLink for a Leica DISTO, over any radio. */
import type { FoundMeter, LinkProblem, MeterLink, Radio, RadioChannel } from '@/types/meter';

import { decodeShot, DISTO } from './distoProtocol';
import { MeterEvents } from './MeterEvents';
import { RadioError } from './RadioError';

const problemOf = (error: unknown): LinkProblem => (error instanceof RadioError ? error.problem : 'refused');

export class DistoLink extends MeterEvents implements MeterLink {
  /** A new object for each connection, so that late news of an old one is ignored. */
  private session: { channel?: RadioChannel } | null = null;
  /** A radio does one thing at a time. This also keeps shots in order. */
  private queue = Promise.resolve();

  constructor(private readonly radio: Radio) {
    super();
  }

  async scan(): Promise<FoundMeter[]> {
    try {
      return await this.radio.scan(DISTO);
    } catch (error) {
      this.drop(problemOf(error));
      return [];
    }
  }

  connect(id: string): Promise<void> {
    this.disconnect();
    const session: DistoLink['session'] = (this.session = {});
    const isCurrent = (): boolean => this.session === session;
    const fail = (problem: LinkProblem): void => void (isCurrent() && this.drop(problem));

    const takeShot = async (channel: RadioChannel, distance: DataView): Promise<void> => {
      // Read for every shot, since the unit can be changed on the meter at any time.
      const shot = decodeShot(distance, await channel.read(DISTO.unit));
      if (!isCurrent()) return;
      if (typeof shot === 'number') this.deliver(shot);
      else this.report(shot);
    };

    const open = async (): Promise<void> => {
      if (!isCurrent()) return;
      const channel = await this.radio.open(id, DISTO.service, () => fail('lost'));
      if (!isCurrent()) return channel.close();
      session.channel = channel;
      await channel.watch(DISTO.distance, (distance) => {
        this.queue = this.queue.then(() => takeShot(channel, distance)).catch(() => fail('lost'));
      });
      if (isCurrent()) this.enter('connected');
    };

    this.enter('connecting');
    this.queue = this.queue.then(open).catch((error: unknown) => fail(problemOf(error)));
    return this.queue;
  }

  disconnect(): void {
    const channel = this.session?.channel;
    this.session = null;
    channel?.close();
    this.enter('disconnected');
  }

  private drop(problem: LinkProblem): void {
    this.disconnect();
    this.report(problem);
  }
}
