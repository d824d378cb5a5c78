const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a decimal point or a decimal comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
