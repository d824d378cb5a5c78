// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});

// The built-in formatter creates an Intl.NumberFormat for each new combination of a text's values.
const NUMBER_FORMAT = new Intl.NumberFormat('en');
i18n.services.formatter?.add('number', (value: number) => NUMBER_FORMAT.format(value));
