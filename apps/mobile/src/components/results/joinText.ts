type OptionalText = string | false | null | undefined;

/** Joins the parts that are present into a caption, such as "#14 · 66 kg". */
export function joinCaption(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one accessible name. */
export function joinLabel(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
