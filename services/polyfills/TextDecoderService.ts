/** Expo's TextDecoder reads only UTF-8, and fontkit asks for ASCII and UTF-16 as it loads. Import this before it. */
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
