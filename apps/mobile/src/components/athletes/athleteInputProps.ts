import type { TextInputProps } from 'react-native';

// Autofill would offer the coach's own name, and autocorrect would change an unfamiliar one.
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

// A bib can contain letters. This keyboard opens on digits on iOS; Android uses its default.
export const BIB_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'numbers-and-punctuation',
} satisfies TextInputProps;
