import { normalizeLine } from '@/domain/text/normalizeText';

/** Returns pasted text as one line, cut after `maxLength` code points. */
export function formatExcerpt(text: string, maxLength = 120): string {
  const characters = [...normalizeLine(text)];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
