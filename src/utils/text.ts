export type Direction = 'ltr' | 'rtl';

const BIDI_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function removeBidiMarks(text: string): string {
  return text.replace(BIDI_MARKS, '');
}

/** Returns the direction of the first letter of `text`, or `fallback` when it has none. */
function getFirstLetterDirection(text: string, fallback: Direction): Direction {
  const firstLetter = FIRST_LETTER.exec(text)?.[0];
  if (firstLetter === undefined) {
    return fallback;
  }
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/**
 * Returns `rtl` if most words of `text` are Arabic, as after a leading drug name or degree, and the
 * direction of its first letter otherwise. Text without a letter gets `fallback`.
 */
export function getTextDirection(text: string, fallback: Direction): Direction {
  const words = text.split(/\s+/).filter(word => FIRST_LETTER.test(word));
  const arabicWordCount = words.filter(
    word => getFirstLetterDirection(word, 'ltr') === 'rtl',
  ).length;
  return arabicWordCount > words.length / 2
    ? 'rtl'
    : getFirstLetterDirection(text, fallback);
}

/** Prefixes a bidi mark if the first letter of `text` would not give its paragraph `direction`. */
export function forceTextDirection(text: string, direction: Direction): string {
  if (text === '' || getFirstLetterDirection(text, 'ltr') === direction) {
    return text;
  }
  return `${direction === 'rtl' ? '\u200F' : '\u200E'}${text}`;
}

/** Keeps a phone number or a reference in order inside an Arabic sentence. For display only. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Returns two initials for a Latin name, and one for an Arabic name, whose letters would join. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .map(word => FIRST_LETTER.exec(word)?.[0] ?? '')
    .filter(Boolean);
  const initialCount = getFirstLetterDirection(name, 'ltr') === 'rtl' ? 1 : 2;
  return initials.slice(0, initialCount).join('').toUpperCase();
}
