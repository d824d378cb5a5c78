import { ListGroup, ListRow, SegmentedControl, SwitchRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettings, updateSettings } from '@/data/local/settings';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSave } from '@/hooks/useSave';

const LENGTH_UNITS = ['cm', 'in'] as const;

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();
  const settings = useLocalQuery(getSettings);
  const save = useSave();

  return (
    <ListGroup>
      <ListRow
        title={t('settings.units')}
        trailing={
          <SegmentedControl
            label={t('settings.units')}
            options={LENGTH_UNITS.map(value => ({ value, label: t(`metrics.unit.${value}`) }))}
            value={settings.units}
            onChange={units => save(() => updateSettings(database, { units }))}
            className="w-32"
          />
        }
      />
      <SwitchRow
        title={t('settings.sound')}
        value={settings.soundOn}
        onChange={soundOn => save(() => updateSettings(database, { soundOn }))}
      />
    </ListGroup>
  );
}
