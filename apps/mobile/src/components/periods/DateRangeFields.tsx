import { Badge, ListGroup, ListRow } from '@airmark/ui';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moveRangeBound, type TimeRange } from '@/domain/periods/period';
import { useServices } from '@/hooks/useServices';

const BOUNDS = ['startMs', 'endMs'] as const;

type DateRangeFieldsProps = { range: TimeRange; onChange: (range: TimeRange) => void };

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useServices();
  const [editedBound, setEditedBound] = useState<keyof TimeRange | null>(null);
  return (
    <>
      <ListGroup>
        {BOUNDS.map(bound => {
          const label = t(`charts.periods.bounds.${bound}`);
          const dateText = format(range[bound], t('charts.periods.datePattern'));
          return (
            <ListRow
              key={bound}
              title={label}
              aria-label={`${label}: ${dateText}`}
              trailing={<Badge tone="accent" label={dateText} />}
              onPress={() => setEditedBound(bound)}
            />
          );
        })}
      </ListGroup>
      {editedBound !== null && (
        <DatePicker
          title={t(`charts.periods.bounds.${editedBound}`)}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          initialDate={new Date(range[editedBound])}
          maximumDate={endOfDay(clock.now())}
          onConfirm={date => {
            setEditedBound(null);
            onChange(moveRangeBound(range, editedBound, date.getTime()));
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
