import { Measurement, Tile } from '@airmark/ui';
import type { ReactElement } from 'react';

import type { AthleteIdentity } from '@/domain/rosters/athleteName';

const MAX_LARGE_BIB_LENGTH = 3;

function getInitials({ firstName, lastName }: AthleteIdentity): string {
  return [firstName, lastName]
    .map(name => [...name][0] ?? '')
    .join('')
    .toUpperCase();
}

type BibTileProps = { athlete: AthleteIdentity; isHighlighted?: boolean };

/** Shows the athlete's bib, or their initials when they have none. */
export function BibTile({ athlete, isHighlighted = false }: BibTileProps): ReactElement {
  const label = athlete.bib ?? getInitials(athlete);
  const color = athlete.bib === null ? 'muted' : 'foreground';
  return (
    <Tile tone={isHighlighted ? 'accent' : 'neutral'}>
      <Measurement
        value={label}
        size={label.length > MAX_LARGE_BIB_LENGTH ? 'bar' : 'tile'}
        color={isHighlighted ? 'accent-text' : color}
      />
    </Tile>
  );
}
