import { Button, MAX_ROW_FONT_SCALE, Sheet, TextField } from '@airmark/ui';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLineOverLimit, MAX_LINE_COUNT } from '@/domain/rosters/athlete-list/pastedLines';
import { useServices } from '@/hooks/useServices';

type NameEntrySheetProps = {
  text: string;
  onChangeText: (text: string) => void;
  onContinue: () => void;
  onClose: () => void;
};

export function NameEntrySheet({
  text,
  onChangeText,
  onContinue,
  onClose,
}: NameEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [error, setError] = useState<'noNames' | 'emptyClipboard' | 'tooManyLines' | null>(null);
  const hasText = text.trim() !== '';

  function changeText(newText: string): void {
    setError(findLineOverLimit(newText) ? 'tooManyLines' : null);
    onChangeText(newText);
  }

  function submitText(newText: string): void {
    if (newText.trim() === '') return setError('noNames');
    if (findLineOverLimit(newText)) return setError('tooManyLines');
    onChangeText(newText);
    onContinue();
  }

  async function pasteFromClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') return setError('emptyClipboard');
    submitText(hasText ? `${text.trimEnd()}\n${clipboardText}` : clipboardText);
  }

  return (
    <Sheet
      title={t('rosters.paste.title')}
      subtitle={t('rosters.paste.subtitle')}
      hasUnsavedChanges={hasText}
      onClose={onClose}
    >
      <TextField
        multiline
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        label={t('rosters.paste.label')}
        placeholder={t('rosters.paste.placeholder')}
        hint={t('rosters.paste.hint')}
        error={error ? t(`rosters.paste.errors.${error}`, { max: MAX_LINE_COUNT }) : undefined}
        value={text}
        onChangeText={changeText}
        autoCapitalize="words"
        autoCorrect={false}
        spellCheck={false}
      />
      <View className="gap-2">
        <Button
          variant={hasText ? 'secondary' : 'primary'}
          icon={ClipboardPaste}
          label={t('rosters.paste.fromClipboard')}
          onPress={() => void pasteFromClipboard()}
        />
        <Button
          variant={hasText ? 'primary' : 'secondary'}
          label={t('rosters.paste.check')}
          onPress={() => submitText(text)}
        />
      </View>
    </Sheet>
  );
}
