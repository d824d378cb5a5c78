import { foldText } from '@/domain/text/foldText';

import { foldAthleteName, type AthleteIdentity } from './athleteName';

type SearchKeys = { name: string; bib: string };

// Records are immutable, so each is folded once instead of at every keystroke.
const searchKeysCache = new WeakMap<AthleteIdentity, SearchKeys>();

function getSearchKeys(athlete: AthleteIdentity): SearchKeys {
  const cachedKeys = searchKeysCache.get(athlete);
  if (cachedKeys) return cachedKeys;
  const keys = { name: foldAthleteName(athlete), bib: foldText(athlete.bib ?? '') };
  searchKeysCache.set(athlete, keys);
  return keys;
}

/** Folds one athlete per step, so that the first search is as fast as the later ones. */
export function* cacheSearchKeys(athletes: readonly AthleteIdentity[]): Generator<void, void> {
  for (const athlete of athletes) {
    getSearchKeys(athlete);
    yield;
  }
}

function matchesTerm({ name, bib }: SearchKeys, term: string): boolean {
  if (term.startsWith('#')) return bib.startsWith(term.slice(1));
  return name.includes(term) || bib.startsWith(term);
}

/** Keeps the athletes for whom every word of `query` is part of the name or starts the bib. */
export function searchAthletes<T extends AthleteIdentity>(
  athletes: readonly T[],
  query: string,
): readonly T[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return athletes;
  const terms = foldedQuery.split(' ');
  return athletes.filter(athlete => terms.every(term => matchesTerm(getSearchKeys(athlete), term)));
}
