'use dom';

/** Runs inside a device's hidden web view: performs each order and sends back the answer. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { drawPdf } from '@/services/raster/painting/drawPdf';
import { openTiff } from '@/services/raster/painting/drawTiff';
import { performJob } from '@/services/raster/performJob';
import type { ViewAnswer, ViewOrder } from '@/services/raster/viewLink';
import type { RasterInputs } from '@/types/raster';

interface RasterViewProps {
  order: ViewOrder;
  /** Both answer in base64. On iOS the page may not read files itself, not even bundled ones. */
  readSource: (from: number) => Promise<string>;
  readResource: (name: string) => Promise<string>;
  onAnswer: (id: number, answer: ViewAnswer) => Promise<void>;
  dom?: DOMProps;
}

async function answerTo({ order, readSource, readResource }: RasterViewProps): Promise<ViewAnswer> {
  const inputs: RasterInputs = {
    source: async () => {
      const bytes = new Uint8Array(order.sourceBytes);
      for (let from = 0; from < bytes.length;) {
        const piece = fromBase64(await readSource(from));
        bytes.set(piece, from);
        from += piece.length;
      }
      return bytes;
    },
    resource: async (name) => fromBase64(await readResource(name)),
  };
  try {
    const result = await performJob(order.job, inputs, { drawPdf, openTiff });
    if (typeof result === 'number') return { count: result };
    const { bytes, ...facts } = result;
    return { ...facts, base64: toBase64(bytes) };
  } catch (error) {
    return { error: (error as Error).message ?? '' };
  }
}

export default function RasterView(props: RasterViewProps): null {
  const perform = useEffectEvent(async (id: number) => props.onAnswer(id, await answerTo(props)));
  // Props arrive as fresh copies, sometimes twice, so only the id says that an order is new.
  useEffect(() => void perform(props.order.id), [props.order.id]);
  return null;
}
