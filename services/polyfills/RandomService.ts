/** uuid needs crypto.getRandomValues, which Hermes lacks. Import this before anything makes an id. */
import { getRandomValues } from 'expo-crypto';

if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues } });
