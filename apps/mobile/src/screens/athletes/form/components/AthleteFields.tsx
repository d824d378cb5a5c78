import { useIsNarrowWindow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BIB_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/athletes/athleteInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import type { AthleteDetails, AthleteFormValues } from '@/domain/rosters/athleteForm';

import { BirthDateField } from './BirthDateField';
import { SexField } from './SexField';

type AthleteFieldsProps = {
  form: UseFormReturn<AthleteFormValues, unknown, AthleteDetails>;
  autoFocus: boolean;
};

export function AthleteFields({
  form: { control, setFocus },
  autoFocus,
}: AthleteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const nameProps = {
    ...NAME_INPUT_PROPS,
    control,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;
  const optionalProps = {
    control,
    placeholder: t('athletes.form.optional'),
    className: isNarrow ? undefined : 'flex-1',
  };

  return (
    <>
      <FormTextField
        {...nameProps}
        name="firstName"
        label={t('athletes.form.firstName')}
        autoFocus={autoFocus}
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        {...nameProps}
        name="lastName"
        label={t('athletes.form.lastName')}
        onSubmitEditing={() => setFocus('bib')}
      />
      <View className={isNarrow ? 'gap-3.5' : 'flex-row gap-3'}>
        <FormTextField
          {...optionalProps}
          {...BIB_INPUT_PROPS}
          name="bib"
          label={t('athletes.form.bib')}
        />
        <FormTextField
          {...optionalProps}
          name="massKg"
          label={t('athletes.form.mass')}
          inputMode="decimal"
        />
      </View>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field }) => <SexField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('athletes.form.notes')}
        placeholder={t('athletes.form.notesPlaceholder')}
      />
    </>
  );
}
