import { Button, ScreenScrollView, StatusView } from '@airmark/ui';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupFrame } from './SetupFrame';

const ICONS = { noRoster: Users, noAthletes: UserPlus };

type SetupPrerequisiteProps = {
  kind: keyof typeof ICONS;
  header?: ReactNode;
  onContinue: () => void;
};

/** Session Setup when another step must come first. */
export function SetupPrerequisite({
  kind,
  header,
  onContinue,
}: SetupPrerequisiteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SetupFrame footer={<Button label={t(`setup.${kind}.action`)} onPress={onContinue} />}>
      <ScreenScrollView>
        {header}
        <StatusView
          icon={ICONS[kind]}
          title={t(`setup.${kind}.title`)}
          message={t(`setup.${kind}.message`)}
        />
      </ScreenScrollView>
    </SetupFrame>
  );
}
