import { normalizeCharacterForms, normalizeLine } from './normalizeText';

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const IGNORED_PUNCTUATION_PATTERN = /['‘’ʻʼ`´"“”.]/g;
const WORD_SEPARATOR_PATTERN = /[-‐‑–—,]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns a comparison key that ignores case, accents, punctuation and spacing between words. */
export function foldText(text: string): string {
  return normalizeLine(
    normalizeCharacterForms(text)
      .toLowerCase()
      .normalize('NFD')
      .replace(ACCENT_PATTERN, '')
      .replace(UNDECOMPOSED_LETTER_PATTERN, letter => BASE_LETTERS[letter] ?? letter)
      .replace(IGNORED_PUNCTUATION_PATTERN, '')
      .replace(WORD_SEPARATOR_PATTERN, ' '),
  );
}
