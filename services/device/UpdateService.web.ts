/** The service worker that keeps the whole app in the browser. A new version waits until it is asked for. */
import { Workbox } from 'workbox-window';

/** Browsers have service workers only on HTTPS and localhost. */
const workbox = !__DEV__ && 'serviceWorker' in navigator ? new Workbox('sw.js') : null;

/** Call once. The app's files are fetched after the page has loaded. */
export function keepAppOffline(onUpdateReady: () => void): void {
  workbox?.addEventListener('waiting', onUpdateReady);
  // Where the browser refuses, the app still works online.
  workbox?.register().catch(() => undefined);
}

/** Reloads into the waiting version. The old version's files go, so no other tab may be running it. */
export function restartUpdated(): void {
  workbox?.addEventListener('controlling', () => window.location.reload());
  workbox?.messageSkipWaiting();
}
