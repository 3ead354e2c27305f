/** The laser meter as the screens see it. Readings go to the focused length field, and problems to the user. */
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { METER_PROBLEM_WORDS } from '@/config/meter.config';
import { DEMO_METER } from '@/services/meter/DemoLink';
import { demoLink, meterLink } from '@/services/meter/MeterService';
import { openSystemSettings } from '@/services/meter/systemSettings';
import type { FoundMeter, MeterDevice, MeterLink, MeterProblem } from '@/types/meter';

import { useActiveField } from './ActiveFieldContext';
import { useDialogs } from './DialogContext';
import { useToast } from './ToastContext';

interface Meter {
  /** The meter chosen last, whatever its state now. */
  device: MeterDevice | null;
  /** Null before the first scan. */
  found: FoundMeter[] | 'scanning' | null;
  isPairing: boolean;
  setPairing: (isOpen: boolean) => void;
  scan: () => Promise<void>;
  connect: (meter: FoundMeter) => void;
  disconnect: () => void;
}

const LINKS: MeterLink[] = [meterLink, demoLink];

const MeterContext = createContext<Meter | null>(null);

const disconnect = (): void => LINKS.forEach((link) => link.disconnect());

export function MeterProvider({ children }: { children: ReactNode }): ReactElement {
  const { fillActiveField } = useActiveField();
  const dialogs = useDialogs();
  const toast = useToast();
  const [device, setDevice] = useState<MeterDevice | null>(null);
  const [found, setFound] = useState<Meter['found']>(null);
  const [isPairing, setPairing] = useState(false);

  const scan = async (): Promise<void> => {
    setPairing(true);
    setFound('scanning');
    setFound(await meterLink.scan());
  };

  const connect = (meter: FoundMeter): void => {
    disconnect();
    setDevice({ ...meter, lastReadingMm: null, state: 'connecting' });
    void (meter.id === DEMO_METER.id ? demoLink : meterLink).connect(meter.id);
  };

  const handleProblem = useEffectEvent(async (problem: MeterProblem): Promise<void> => {
    const { title, message } = METER_PROBLEM_WORDS[problem];
    if (!title) return toast.show(message);
    const confirmLabel = openSystemSettings ? 'Open Settings' : 'Scan again';
    if (!(await dialogs.confirm({ title, message, confirmLabel }))) return;
    if (!openSystemSettings) return scan();
    await openSystemSettings(problem).catch(() => toast.show("Settings couldn't be opened from here."));
  });

  useEffect(() => {
    const update = (change: Partial<MeterDevice>): void => setDevice((known) => known && { ...known, ...change });
    const stops = LINKS.flatMap((link) => [
      link.onState((state) => update({ state })),
      link.onProblem((problem) => void handleProblem(problem)),
      link.onReading((mm) => {
        update({ lastReadingMm: mm });
        fillActiveField(mm);
      }),
    ]);
    return () => {
      disconnect();
      stops.forEach((stop) => stop());
    };
  }, [fillActiveField]);

  return (
    <MeterContext value={{ device, found, isPairing, setPairing, scan, connect, disconnect }}>{children}</MeterContext>
  );
}

export function useMeter(): Meter {
  const meter = useContext(MeterContext);
  if (!meter) throw new Error('useMeter needs a MeterProvider above it');
  return meter;
}
