import { MAX_ROW_FONT_SCALE, Text, type TextColor } from '@airmark/ui';
import type { ReactElement } from 'react';

import type { AthleteIdentity } from '@/domain/rosters/athleteName';

type AthleteNameProps = { athlete: AthleteIdentity; color?: TextColor; showsBib?: boolean };

/** A row title that emphasizes the name by which lists are sorted. */
export function AthleteName({ athlete, color, showsBib = false }: AthleteNameProps): ReactElement {
  const { firstName, lastName, bib } = athlete;
  return (
    <Text color={color} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
      {firstName && lastName ? `${firstName} ` : null}
      <Text color={color} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE} className="font-bold">
        {lastName || firstName}
      </Text>
      {showsBib && bib !== null && (
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        >{` #${bib}`}</Text>
      )}
    </Text>
  );
}
