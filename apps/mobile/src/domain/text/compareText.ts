const collator = new Intl.Collator(undefined, { numeric: true });

/** Compares in the alphabetical order of the phone's locale, with "U9" before "U10". */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
