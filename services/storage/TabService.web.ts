/** Other browser tabs that run the app, and this one's closing. */

const PRESENCE = 'floor-plan-drawing-tab';

/** Every tab holds a share of one lock for as long as it lives. Locks exist only on HTTPS and localhost. */
const announced =
  'locks' in navigator &&
  new Promise<void>((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(PRESENCE, { mode: 'shared' }, holdForever).catch(() => resolve());
  });

/** False too where it can't be known. */
export async function isOnlyTab(): Promise<boolean> {
  if (!announced) return false;
  await announced;
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === PRESENCE).length === 1;
}

/** Reports another tab's writes to an AsyncStorage key. */
export function watchOtherTabs(key: string, onWritten: (text: string) => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key && event.newValue !== null) onWritten(event.newValue);
  });
}

export function askBeforeClosing(hasUnsavedWork: () => boolean): void {
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedWork()) event.preventDefault();
  });
}

let hasAskedToKeep = false;

/** Asks the browser not to clear the site's data when space is short. Firefox puts the question to the user. */
export function askToKeepStorage(): void {
  if (!hasAskedToKeep) void navigator.storage?.persist();
  hasAskedToKeep = true;
}
