import { ListGroup, ListRow, SegmentedControl, Tile } from '@airmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPORT_SCOPES } from '@/application/export/exportSource';
import { joinCaption } from '@/components/results/joinText';
import { RosterPickerSheet } from '@/components/rosters/RosterPickerSheet';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useDateLabels } from '@/hooks/useDateLabels';

import { AthletePickerSheet } from './AthletePickerSheet';
import { SessionPickerSheet } from './SessionPickerSheet';
import type { SourceSelection } from '../useExportSource';

const SCOPE_ICONS = { athlete: User, roster: Users, session: CalendarDays };

function useSourceLabels({ scope, records }: SourceSelection): {
  title: string;
  subtitle?: string;
} {
  const { t } = useTranslation();
  const { formatDayTitle, formatTime } = useDateLabels();
  if (records === undefined) return { title: t(`csvExport.choose.${scope}`) };

  const { roster, rosterSize, athlete, session } = records;
  if (athlete) return { title: formatAthleteName(athlete), subtitle: roster.name };
  if (session) {
    const startedAtMs = Date.parse(session.startedAt);
    const title = joinCaption([formatDayTitle(startedAtMs), formatTime(startedAtMs)]);
    return { title, subtitle: roster.name };
  }
  return { title: roster.name, subtitle: t('common.athleteCount', { count: rosterSize }) };
}

type SourcePickerProps = { selection: SourceSelection };

export function SourcePicker({ selection }: SourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scope, source, selectScope, selectId } = selection;
  const labels = useSourceLabels(selection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetProps = { onSelect: selectId, onClose: () => setIsSheetOpen(false) };
  return (
    <>
      <SegmentedControl
        label={t('csvExport.scope')}
        options={EXPORT_SCOPES.map(value => ({ value, label: t(`csvExport.scopes.${value}`) }))}
        value={scope}
        onChange={selectScope}
      />
      <ListGroup>
        <ListRow
          {...labels}
          leading={<Tile icon={SCOPE_ICONS[scope]} />}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && scope === 'athlete' && <AthletePickerSheet {...sheetProps} />}
      {isSheetOpen && scope === 'roster' && (
        <RosterPickerSheet rosterId={source?.id} {...sheetProps} />
      )}
      {isSheetOpen && scope === 'session' && <SessionPickerSheet {...sheetProps} />}
    </>
  );
}
