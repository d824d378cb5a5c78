import { Button, SectionHeader } from '@airmark/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { Protocol } from '@/domain/protocols/protocol';

type AthleteListHeaderProps = {
  /** The protocol of the results in the rows. */
  protocol: Protocol | undefined;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
};

export const AthleteListHeader = memo(function AthleteListHeader({
  protocol,
  isEditing,
  onEditingChange,
}: AthleteListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName } = useProtocolText();
  return (
    <SectionHeader
      title={
        protocol && !isEditing
          ? t('rosters.detail.latest', { protocol: getShortName(protocol) })
          : t('rosters.detail.athletes')
      }
      action={
        <Button
          variant="link"
          size="small"
          label={t(isEditing ? 'common.done' : 'common.edit')}
          accessibilityLabel={t(isEditing ? 'common.done' : 'rosters.detail.editList')}
          onPress={() => onEditingChange(!isEditing)}
        />
      }
    />
  );
});
