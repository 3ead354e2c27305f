/** One import from the picker to storage, as the steps that `ImportSheet` shows. */
import { useEffect, useRef, useState } from 'react';

import { failureWording } from '@/components/plan-list/failureWording';
import { haptics } from '@/services/device/HapticsService';
import { pictureFrom } from '@/services/files/ImportService';
import { pickPhoto } from '@/services/files/PhotoService';
import { pickFile, type PickedFile } from '@/services/files/PickerService';
import type { PdfPages } from '@/services/raster/RasterService';
import type { ImportedPicture } from '@/types/raster';

export interface PageChoice {
  pages: PdfPages;
  count: number;
  onChoose: (pageIndex: number) => void;
}

type ImportStep =
  | { kind: 'asking'; onFiles: () => void; onPhotos: () => void }
  | { kind: 'reading' | 'saving'; fileName: string }
  | { kind: 'choosing'; choice: PageChoice }
  | { kind: 'failed'; title: string; message: string };

export interface Importing {
  step: ImportStep | null;
  start: () => void;
  /** Imports a file that another app has handed over. */
  startWith: (file: PickedFile) => void;
  cancel: () => void;
}

/** `keep` stores the picture. Until it is called, nothing has changed. */
export function useImport(keep: (picture: ImportedPicture) => Promise<void>): Importing {
  const [step, setStep] = useState<ImportStep | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(pick: () => Promise<PickedFile | null>): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    try {
      // Any file may be picked, since its content decides what it is.
      const file = await pick();
      if (!file) return;
      running.current?.abort();
      running.current = controller;
      const reading = { kind: 'reading', fileName: file.name } as const;
      const askPage = async (pages: PdfPages, count: number): Promise<number> => {
        const pageIndex = await new Promise<number>((onChoose, reject) => {
          signal.addEventListener('abort', reject);
          setStep({ kind: 'choosing', choice: { pages, count, onChoose } });
        });
        setStep(reading);
        return pageIndex;
      };
      setStep(reading);
      const picture = await pictureFrom(file, askPage, signal).finally(file.discard);
      setStep({ ...reading, kind: 'saving' });
      await keep(picture);
      haptics.success();
      setStep(null);
    } catch (error) {
      if (!signal.aborted) setStep({ kind: 'failed', ...failureWording(error, "Couldn't save the underlay") });
    }
  }

  const cancel = (): void => {
    if (step?.kind === 'saving') return;
    running.current?.abort();
    setStep(null);
  };

  const start = (): void => {
    const [photos, onFiles] = [pickPhoto, (): void => void run(pickFile)];
    if (photos) setStep({ kind: 'asking', onFiles, onPhotos: () => void run(photos) });
    else onFiles();
  };

  return { step, start, startWith: (file) => void run(async () => file), cancel };
}
