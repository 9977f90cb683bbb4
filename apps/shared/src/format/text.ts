import type { Language } from '../api';

const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Sets the direction of a line that starts with an isolate, which some text engines do not skip. */
const directionMarks: Record<Language, string> = { en: '\u200E', fa: '\u200F' };

const oppositeDirectionLetters: Record<Language, RegExp> = {
  en: /[\u0621-\u064A\u066E-\u06D3]/,
  fa: /[a-z]/i,
};

export function localizeDigits(text: string, language: Language): string {
  return language === 'fa'
    ? text.replace(/\d/g, digit => PERSIAN_DIGITS.charAt(Number(digit)))
    : text;
}

/** Replaces Persian and Arabic digits with ASCII digits. */
export function foldDigits(text: string): string {
  return text.replace(/[۰-۹٠-٩]/g, digit =>
    String((PERSIAN_DIGITS + ARABIC_DIGITS).indexOf(digit) % 10),
  );
}

/** Keeps text of the other direction from reordering the line that contains it. */
export function isolateText(text: string, language: Language): string {
  return oppositeDirectionLetters[language].test(text)
    ? directionMarks[language] + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}

/** Keeps the order of a phone number or a time range inside right-to-left text. For display only. */
export function isolateLeftToRight(text: string, language: Language): string {
  return language === 'fa' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
