import { Button, Dialog } from '@airmark/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BIB_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/athletes/athleteInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { createIdentitySchema, toIdentityFormValues } from '@/domain/rosters/athleteForm';
import type { LineCorrection, PreviewRow } from '@/domain/rosters/importPreview';
import { suggestAthlete } from '@/domain/rosters/suggestAthlete';
import { useAthleteFormMessages } from '@/hooks/useAthleteFormMessages';

import { formatExcerpt } from './formatExcerpt';

type CorrectLineDialogProps = {
  row: PreviewRow;
  onCorrect: (correction: LineCorrection) => void;
  onCancel: () => void;
};

export function CorrectLineDialog({
  row,
  onCorrect,
  onCancel,
}: CorrectLineDialogProps): ReactElement {
  const { t } = useTranslation();
  const messages = useAthleteFormMessages();
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: toIdentityFormValues('athlete' in row ? row.athlete : suggestAthlete(row.text)),
    resolver: zodResolver(createIdentitySchema(messages)),
  });

  function describeRow(): string | undefined {
    if (row.kind === 'included') return undefined;
    if (row.kind === 'skipped') return t(`rosters.correction.skipped.${row.reason}`);
    return t('rosters.correction.originalText', { text: formatExcerpt(row.text) });
  }

  function swapNames(): void {
    const { firstName, lastName } = getValues();
    setValue('firstName', lastName);
    setValue('lastName', firstName);
  }

  return (
    <Dialog
      title={t('rosters.correction.title', { lineNumber: row.lineNumber })}
      message={describeRow()}
      confirmAction={{
        label: t(row.kind === 'included' ? 'common.save' : 'rosters.correction.include'),
        onPress: () => void handleSubmit(athlete => onCorrect(athlete))(),
      }}
      onCancel={onCancel}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label={t('athletes.form.firstName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label={t('athletes.form.lastName')}
        labelAction={
          <Button
            variant="link"
            size="small"
            icon={ArrowUpDown}
            label={t('rosters.correction.swap')}
            accessibilityLabel={t('rosters.correction.swapLabel')}
            onPress={swapNames}
          />
        }
      />
      <FormTextField
        {...BIB_INPUT_PROPS}
        control={control}
        name="bib"
        label={t('athletes.form.bib')}
        placeholder={t('athletes.form.optional')}
      />
      {(row.kind === 'included' || row.kind === 'unreadable') && (
        <Button
          variant="link"
          size="small"
          icon={UserMinus}
          label={t('rosters.correction.exclude')}
          onPress={() => onCorrect(null)}
          className="-my-2"
        />
      )}
    </Dialog>
  );
}
