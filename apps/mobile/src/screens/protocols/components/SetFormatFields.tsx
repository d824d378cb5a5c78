import { ListGroup, MAX_ROW_FONT_SCALE, SegmentedControl, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getApplicableFields } from '@/domain/protocols/protocolFieldRules';
import {
  changeSetFormat,
  JUMP_TYPES,
  MODES,
  type SetFormat,
} from '@/domain/protocols/protocolFormValues';

import { NumberRow } from './NumberRow';
import type { ProtocolForm } from './useProtocolForm';

type SetFormatFieldsProps = { form: ProtocolForm };

export function SetFormatFields({ form }: SetFormatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const applicableFields = getApplicableFields(form.values);
  const { isSubmitted } = form.formState;
  const lengthUnit = t(`metrics.unit.${form.units}`);
  const timeUnit = t('metrics.unit.seconds');

  function applyChange(change: Partial<SetFormat>): void {
    form.setValues(changeSetFormat(form.values, change), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('protocols.fields.jumpType')}
        options={JUMP_TYPES.map(value => ({ value, label: t(`protocols.jumpTypes.${value}`) }))}
        value={form.values.jumpType}
        onChange={jumpType => applyChange({ jumpType })}
      />
      <ListGroup>
        {applicableFields.boxHeight && <NumberRow form={form} name="boxHeight" unit={lengthUnit} />}
        {applicableFields.hurdleHeight && (
          <NumberRow form={form} name="hurdleHeight" unit={lengthUnit} />
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {t('protocols.fields.mode')}
          </Text>
          <SegmentedControl
            label={t('protocols.fields.mode')}
            options={MODES.map(value => ({ value, label: t(`protocols.modes.${value}`) }))}
            value={form.values.mode}
            onChange={mode => applyChange({ mode })}
            className="min-w-42"
          />
        </View>
        {applicableFields.jumpCount && <NumberRow form={form} name="jumpCount" />}
        {applicableFields.durationSec && (
          <NumberRow form={form} name="durationSec" unit={timeUnit} />
        )}
        {applicableFields.restSec && <NumberRow form={form} name="restSec" unit={timeUnit} />}
      </ListGroup>
    </>
  );
}
