import { ListGroup, SectionHeader } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMatState } from '@/hooks/useMatState';

import { MatRow } from './MatRow';

export function NearbyMats(): ReactElement | null {
  const { t } = useTranslation();
  const nearbyMats = useMatState(state => state.nearbyMats);
  const connectedMat = useMatState(state => (state.status === 'connected' ? state.mat : null));
  // A connected mat stops advertising, so a later scan does not find it.
  const isConnectedMatMissing =
    connectedMat && !nearbyMats.some(({ id }) => id === connectedMat.id);
  const mats = isConnectedMatMissing
    ? [{ ...connectedMat, rssi: null }, ...nearbyMats]
    : nearbyMats;
  if (mats.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('mat.pairing.nearby')} />
      <ListGroup>
        {mats.map(mat => (
          <MatRow key={mat.id} mat={mat} />
        ))}
      </ListGroup>
    </View>
  );
}
