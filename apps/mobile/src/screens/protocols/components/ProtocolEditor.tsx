import { Button, Screen, ScreenScrollView, Text } from '@airmark/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveProtocol } from '@/application/protocols/saveProtocol';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import type { Protocol } from '@/domain/protocols/protocol';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

import { AdvancedFields } from './AdvancedFields';
import { MetricsField } from './MetricsField';
import { SetFormatFields } from './SetFormatFields';
import { useProtocolForm } from './useProtocolForm';

type ProtocolEditorProps = {
  /** Supplies the initial values. */
  source: Protocol;
  /** Whether saving replaces `source`, rather than creating a protocol. */
  isEditing: boolean;
};

export function ProtocolEditor({ source, isEditing }: ProtocolEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const saveOnce = useSaveOnce();
  const form = useProtocolForm(source);
  const [savedId, setSavedId] = useState<string | null>(null);

  // In an effect, so that `FormExitGuard` has stopped blocking navigation.
  useEffect(() => {
    if (savedId !== null)
      navigation.dispatch(StackActions.popTo('ProtocolDetail', { protocolId: savedId }));
  }, [navigation, savedId]);

  const submitForm = form.handleSubmit(fields =>
    saveOnce(() => setSavedId(saveProtocol(database, isEditing ? source.id : null, fields).id)),
  );

  return (
    <Screen
      header={
        <NavigationBar
          dismissKind="close"
          title={t(isEditing ? 'protocols.editor.editTitle' : 'protocols.editor.createTitle')}
          actions={
            <Button size="small" label={t('common.save')} onPress={() => void submitForm()} />
          }
        />
      }
    >
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="name"
          label={t('protocols.fields.name')}
          placeholder={t('protocols.editor.namePlaceholder')}
          enterKeyHint="done"
        />
        <SetFormatFields form={form} />
        <MetricsField form={form} />
        <AdvancedFields form={form} />
        {isEditing && (
          <Text variant="caption" color="muted" className="px-1">
            {t('protocols.editor.historyUnchanged')}
          </Text>
        )}
      </ScreenScrollView>
      <FormExitGuard isDirty={form.formState.isDirty && savedId === null} isSaved={false} />
    </Screen>
  );
}
