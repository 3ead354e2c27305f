/** What the user is told about the laser meter. */
import type { MeterProblem, MeterState } from '@/types/meter';

export const METER_STATE_WORDS: Record<MeterState, string> = {
  disconnected: 'Not connected',
  connecting: 'Connecting…',
  connected: 'Connected',
};

/** A problem with a title is a prompt to open Settings. The others are toasts. */
export const METER_PROBLEM_WORDS: Record<MeterProblem, { title?: string; message: string }> = {
  off: { title: 'Bluetooth is off', message: "Open this device's Settings and turn Bluetooth on, then scan again." },
  denied: {
    title: 'Bluetooth is not allowed',
    message: 'Open Settings and let this app find nearby Bluetooth devices, then scan again.',
  },
  locationOff: {
    title: 'Location is off',
    message: 'This version of Android finds Bluetooth devices only with Location on. Open Settings and turn it on.',
  },
  refused: {
    title: "Couldn't reach the meter",
    message: 'Check that it is on and not linked to another app, or open Settings to check Bluetooth.',
  },
  lost: {
    title: 'The meter disconnected',
    message: 'It may be switched off or out of range. If not, open Settings to check Bluetooth. You can keep drawing.',
  },
  unsupported: { message: "Bluetooth isn't available here. Use the installed app, or a browser with Web Bluetooth." },
  notMetres: { message: 'Set the meter to measure distance in metres, then measure again.' },
  garbled: { message: "The meter's reading couldn't be understood. Measure again." },
};
