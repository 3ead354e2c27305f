/** What the device's hidden web view should be doing. `RasterHost` mounts the view to match. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { File } from 'expo-file-system';

import { RASTER_IDLE_MS } from '@/config/storage.config';
import type { Raster, RasterJob } from '@/types/raster';

import { RasterError } from './RasterError';
import { bundledResource } from './resources';

/** Only text crosses to the view, so a large file goes in pieces. */
const PIECE_BYTES = 1_500_000;
const PATIENCE_MS = 120_000;

export interface ViewOrder {
  id: number;
  job: RasterJob;
  sourceBytes: number;
}

export type ViewAnswer = { count: number } | ({ base64: string } & Omit<Raster, 'bytes'>) | { error: string };

/** A new `viewId` asks for a fresh web view. */
interface ViewState {
  viewId: number;
  order: ViewOrder;
}

class ViewLink {
  private state: ViewState | null = null;
  private waiting: { source: Uint8Array; settle(answer: ViewAnswer): void } | null = null;
  private orders = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private onChange: (() => void) | null = null;

  get = (): ViewState | null => this.state;

  subscribe = (onChange: () => void): (() => void) => {
    this.onChange = onChange;
    return () => (this.onChange = null);
  };

  /** One job at a time. */
  async run(job: RasterJob, source: Uint8Array): Promise<Raster | number> {
    const id = ++this.orders;
    const answer = await new Promise<ViewAnswer>((settle) => {
      this.waiting = { source, settle };
      this.state = { viewId: this.state?.viewId ?? id, order: { id, job, sourceBytes: source.length } };
      this.stopIn(PATIENCE_MS);
      this.onChange?.();
    });
    if ('error' in answer) throw new Error(answer.error);
    if ('count' in answer) return answer.count;
    const { base64, ...facts } = answer;
    return { ...facts, bytes: fromBase64(base64) };
  }

  readSource = async (from: number): Promise<string> => {
    if (!this.waiting) throw new RasterError('stopped');
    return toBase64(this.waiting.source.subarray(from, from + PIECE_BYTES));
  };

  readResource = async (name: string): Promise<string> => {
    const asset = await bundledResource(name).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  };

  answer = async (id: number, answer: ViewAnswer): Promise<void> => {
    if (id !== this.state?.order.id) return;
    this.waiting?.settle(answer);
    this.waiting = null;
    this.stopIn(RASTER_IDLE_MS);
  };

  /** Drops the view, which ends its work and frees its memory. */
  stop = (): void => {
    clearTimeout(this.timer);
    this.waiting?.settle({ error: new RasterError('stopped').message });
    this.waiting = null;
    this.state = null;
    this.onChange?.();
  };

  private stopIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.stop, delayMs);
  }
}

export const viewLink = new ViewLink();
