import { Measurement, Tile } from '@airmark/ui';
import type { ReactElement } from 'react';

import type { AthleteIdentity } from '@/domain/rosters/athleteName';

const MAX_LARGE_BIB_LENGTH = 3;
const MAX_SINGLE_LINE_BIB_LENGTH = 6;

function getInitials({ firstName, lastName }: AthleteIdentity): string {
  return [firstName, lastName]
    .map(name => [...name][0] ?? '')
    .join('')
    .toUpperCase();
}

/** A long bib takes two lines, so that its tile leaves room for the name. */
function splitIntoLines(label: string): string[] {
  const characters = [...label];
  if (characters.length <= MAX_SINGLE_LINE_BIB_LENGTH) return [label];
  const middleIndex = Math.ceil(characters.length / 2);
  return [characters.slice(0, middleIndex).join(''), characters.slice(middleIndex).join('')];
}

type BibTileProps = { athlete: AthleteIdentity; isHighlighted?: boolean };

/** Shows the athlete's bib, or their initials when they have none. */
export function BibTile({ athlete, isHighlighted = false }: BibTileProps): ReactElement {
  const label = athlete.bib ?? getInitials(athlete);
  const color = athlete.bib === null ? 'muted' : 'foreground';
  return (
    <Tile tone={isHighlighted ? 'accent' : 'neutral'}>
      {splitIntoLines(label).map((line, index) => (
        <Measurement
          key={index}
          value={line}
          size={label.length > MAX_LARGE_BIB_LENGTH ? 'bar' : 'tile'}
          color={isHighlighted ? 'accent-text' : color}
        />
      ))}
    </Tile>
  );
}
