import { Button, PickerField } from '@airmark/ui';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatLocalDate } from '@/domain/periods/localDate';
import { MIN_BIRTH_DATE } from '@/domain/rosters/athleteForm';
import { useServices } from '@/hooks/useServices';

/** Without a date, the picker opens near the age of most athletes. */
const INITIAL_AGE_YEARS = 17;

type BirthDateFieldProps = {
  /** YYYY-MM-DD. */
  value: string | null;
  error: string | undefined;
  onChange: (value: string | null) => void;
};

export function BirthDateField({ value, error, onChange }: BirthDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const birthDate = value === null ? null : parseISO(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <PickerField
        label={t('athletes.form.birthDate')}
        labelAction={
          birthDate && (
            <Button
              variant="link"
              size="small"
              label={t('athletes.form.clear')}
              accessibilityLabel={t('athletes.form.clearBirthDate')}
              onPress={() => onChange(null)}
            />
          )
        }
        icon={Calendar}
        value={birthDate && format(birthDate, t('athletes.form.birthDatePattern'))}
        placeholder={t('athletes.form.optional')}
        error={error}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('athletes.form.birthDate')}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          initialDate={birthDate ?? subYears(clock.now(), INITIAL_AGE_YEARS)}
          minimumDate={parseISO(MIN_BIRTH_DATE)}
          maximumDate={new Date(clock.now())}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(formatLocalDate(date.getTime()));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
