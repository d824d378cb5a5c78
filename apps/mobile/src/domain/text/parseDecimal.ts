import { normalizeCharacterForms, normalizeLine } from './normalizeText';

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
// U+066B is the separator on an Arabic keypad.
const DECIMAL_COMMA_PATTERN = /[,\u066b]/;

/** Parses a typed number with a decimal point or a decimal comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const numeral = normalizeCharacterForms(normalizeLine(text)).replace(DECIMAL_COMMA_PATTERN, '.');
  return DECIMAL_PATTERN.test(numeral) ? Number(numeral) : null;
}
