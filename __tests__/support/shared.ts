/** Reference data kept beside the repository. Its tests are skipped where it is absent, unless REQUIRE_SHARED is set. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SHARED_DIR = process.env.SHARED_DIR ?? path.resolve(__dirname, '../../../shared');

export const hasShared = existsSync(SHARED_DIR);

if (!hasShared && process.env.REQUIRE_SHARED) throw new Error(`The reference data is missing from ${SHARED_DIR}`);

export const sharedPath = (...parts: string[]) => path.join(SHARED_DIR, ...parts);

export const readSharedJson = (...parts: string[]) => JSON.parse(readFileSync(sharedPath(...parts), 'utf8'));
