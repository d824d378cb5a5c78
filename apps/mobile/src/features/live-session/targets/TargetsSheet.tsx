import { Button, Card, ListGroup, ListRow, Sheet, StatusView, Text, Tile } from '@airmark/ui';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BibTile } from '@/components/athletes/BibTile';
import type { Metric } from '@/domain/metrics/metric';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import type { TargetRule, TargetScope } from '@/domain/targets/targets';

import { TargetFormSheet, type TargetEditorProps } from './TargetFormSheet';
import { useTargetText } from './useTargetText';

type TargetEntry = { target: TargetRule; athlete: Athlete | null };

/** The shared targets, then the personal ones in the order of `athletes`. */
function listEntries(targets: readonly TargetRule[], athletes: readonly Athlete[]): TargetEntry[] {
  return [null, ...athletes].flatMap(athlete =>
    targets
      .filter(target => target.athleteId === (athlete?.id ?? null))
      .map(target => ({ target, athlete })),
  );
}

type TargetsSheetProps = TargetEditorProps & { defaultMetric: Metric };

/** Lists and edits a session's targets. Without any, it shows only the form. */
export function TargetsSheet({ defaultMetric, ...editorProps }: TargetsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTarget } = useTargetText();
  const { targets, athletes, onClose } = editorProps;
  const entries = listEntries(targets, athletes);
  const defaultScope: TargetScope = { athleteId: null, metric: defaultMetric };
  const [isFormOnly] = useState(entries.length === 0);
  const [subject, setSubject] = useState(isFormOnly ? defaultScope : null);

  if (subject) {
    const closeForm = isFormOnly ? onClose : () => setSubject(null);
    return <TargetFormSheet {...editorProps} subject={subject} onClose={closeForm} />;
  }
  return (
    <Sheet
      title={t('targets.title')}
      action={
        <Button
          variant="surface"
          size="small"
          icon={Plus}
          label={t('targets.add')}
          onPress={() => setSubject(defaultScope)}
        />
      }
      onClose={onClose}
    >
      {entries.length === 0 ? (
        <Card className="py-1">
          <StatusView
            isCompact
            icon={Target}
            title={t('targets.empty.title')}
            message={t('targets.empty.message')}
          />
        </Card>
      ) : (
        <>
          <ListGroup>
            {entries.map(({ target, athlete }) => (
              <ListRow
                key={`${target.athleteId}/${target.metric}`}
                title={formatTarget(target)}
                subtitle={athlete ? formatAthleteName(athlete) : t('targets.everyone')}
                leading={athlete ? <BibTile athlete={athlete} /> : <Tile icon={Users} />}
                hasChevron
                onPress={() => setSubject(target)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="muted" className="px-1">
            {t('targets.hint')}
          </Text>
        </>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
