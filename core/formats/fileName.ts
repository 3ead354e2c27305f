/** A user's text as a file name that every system accepts. */

/** Four bytes a character still fit the usual 255. */
const MAX_CHARACTERS = 60;
const FORBIDDEN = /[\u0000-\u001f\u007f<>:"/\\|?*%#\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const firstCharacters = (text: string, count: number): string => Array.from(text).slice(0, count).join('');

export function safeFileName(title: string, extension: string): string {
  const words = title
    // Android can't parse a file address that has square brackets.
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(FORBIDDEN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = firstCharacters(words, MAX_CHARACTERS).replace(/[. ]+$/, '');
  return `${stem.replace(WINDOWS_DEVICE, '$1_') || 'Plan'}.${extension}`;
}

/** A long plan name gives way, so that the files of its floors can still be told apart. */
export function floorFileTitle(planName: string, floorName: string): string {
  const ending = ` - ${floorName}`;
  return firstCharacters(planName, Math.max(MAX_CHARACTERS / 3, MAX_CHARACTERS - ending.length)) + ending;
}
