/** The type of chromium.js, for the scripts that are written in TypeScript. */
import type { LaunchOptions } from '@playwright/test';

export function launchOptions(): LaunchOptions;
