const PLACEHOLDER_PATTERN = /^(# ?)?(n\/a|none|null|tba|tbc|tbd|[-?]*)$|^#\S+[!?]$/i;

/** True for empty text, and for text that stands for a missing value, such as "TBD" or "#REF!". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}
