/** Makes the files of an export and hands them on, one job at a time. */
import { useEffect, useRef, useState } from 'react';

import { PLAN_FILE } from '@/config/storage.config';
import { useDialogs } from '@/contexts/DialogContext';
import type { ExportDraft } from '@/core/formats/exportDraft';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { useAppDispatch } from '@/hooks/useStore';
import { printPdf, shareFile } from '@/services/files/ShareService';
import { notLoaded, RasterError } from '@/services/raster/RasterError';
import { packPlan } from '@/store/thunks/planThunks';
import type { OutgoingFile } from '@/types/storage';

/** Lets the spinner show before the work takes the thread. */
const SPINNER_LEAD_MS = 20;
const OTHER_FAULT = 'The file could not be made or handed on. Check that the device has free space, and try again.';
const NOT_LOADED = 'This part of the app could not be loaded. Check the connection, and try again.';

const loadPdfService = () => import('@/services/files/PdfService').catch(notLoaded);

function causeOf(error: unknown): string {
  if (error instanceof PlanFileError) return error.message;
  return error instanceof RasterError && error.message === 'unloaded' ? NOT_LOADED : OTHER_FAULT;
}

interface Sending {
  isBusy: boolean;
  share: (draft: ExportDraft) => void;
  print: (draft: ExportDraft) => void;
}

export function useSending(): Sending {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const [isBusy, setBusy] = useState(false);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  function makersOf(draft: ExportDraft): (() => Promise<OutgoingFile>)[] {
    const { format, plan, pages } = draft;
    if (format === 'pdf') return [async () => (await loadPdfService()).makePdf(draft)];
    if (format === 'jpg') return pages.map((page) => async () => (await loadPdfService()).makeJpg(draft, page));
    return [async () => ({ ...PLAN_FILE, title: plan.name, bytes: await dispatch(packPlan(plan)) })];
  }

  /** Closing Export drops what has not gone out yet. */
  async function send(
    draft: ExportDraft,
    failure: string,
    handOn: (file: OutgoingFile) => Promise<void>,
  ): Promise<void> {
    setBusy(true);
    try {
      await new Promise((resolve) => setTimeout(resolve, SPINNER_LEAD_MS));
      for (const make of makersOf(draft)) {
        const file = await make();
        if (!isOpen.current) return;
        await handOn(file);
      }
    } catch (error) {
      void dialogs.choose({ title: failure, message: causeOf(error), options: [{ value: true, label: 'OK' }] });
    } finally {
      setBusy(false);
    }
  }

  return {
    isBusy,
    share: (draft) => void send(draft, "Couldn't export", shareFile),
    print: (draft) => void send(draft, "Couldn't print", (file) => printPdf(file, draft.pages[0].paper)),
  };
}
