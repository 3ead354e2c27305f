/** A user's text as a file name that every system accepts. */

/** Four bytes a character still fit the usual 255. */
const MAX_CHARACTERS = 60;
const FORBIDDEN = /[\u0000-\u001f\u007f<>:"/\\|?*%#\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export function safeFileName(title: string, extension: string): string {
  const words = title
    .replace(FORBIDDEN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = Array.from(words)
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem.replace(WINDOWS_DEVICE, '$1_') || 'Plan'}.${extension}`;
}
