import { Screen, ScreenScrollView, StatusView } from '@airmark/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { NavigationBar } from './NavigationBar';

type MissingRecordScreenProps = { icon: LucideIcon; title: string; message: string };

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecordScreen(props: MissingRecordScreenProps): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenScrollView>
        <StatusView tone="neutral" {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
