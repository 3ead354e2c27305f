/** Reads the plan as it was last saved, so that a test knows where things lie as a user sees it. */
import type { Page } from '@playwright/test';

/** A save starts 0.3 s after a change. */
const SAVED_WITHIN_MS = 600;

export async function storedPlan(page: Page) {
  await page.waitForTimeout(SAVED_WITHIN_MS);
  return page.evaluate(async () => {
    const result = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('floor-plan-drawing'));
    const files = () => database.transaction('files').objectStore('files');
    const numberOf = (path) => Number(/drawing-(\d+)\.json$/.exec(path)?.[1] ?? 0);
    const [newest] = (await result(files().getAllKeys())).sort((a, b) => numberOf(b) - numberOf(a));
    return JSON.parse(await new Response(await result(files().get(newest))).text());
  });
}
