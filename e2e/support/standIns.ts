/** Scripts the stand-in on the open tab, through its note on screen. */
import type { Page } from '@playwright/test';

import { tap, tapButton } from './touch';

export async function nextOutcome(page: Page, outcome: string) {
  await tap(page, page.getByRole('button', { name: /^Next (answer|upload): / }));
  await tapButton(page, outcome);
}
