/** Whether the browser is online. In Chromium, netinfo's web build doesn't listen to these two events. */

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
