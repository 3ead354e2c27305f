/** When a plan was changed, in the device's own date format: the time for today, else the day. */
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

const thisDay = (): string => new Date().toDateString();

export function dateLabel(iso: string, today = thisDay()): string {
  const date = new Date(iso);
  return date.toDateString() === today
    ? `Today, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`
    : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** A timer set for midnight would sleep with the device. */
function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** For `dateLabel` on a screen that can stay open past midnight. */
export const useToday = (): string => useSyncExternalStore(watchClock, thisDay);
