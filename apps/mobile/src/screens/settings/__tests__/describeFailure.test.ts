import { i18n } from '@/i18n/i18n';

import { describeFailure } from '../components/describeFailure';

it.each([
  ['name', 'must not be blank', 'The name is missing.'],
  ['bib', 'must have a length of at most 10', 'The bib is too long.'],
  ['massKg', 'must be at least 20', 'The body mass is out of range.'],
  ['protocolSnapshot.restSec', 'must be at most 600', 'The rest time is out of range.'],
  ['notes', 'must not contain U+0000', 'The note wasn’t accepted.'],
  ['changeId', 'must be a lowercase UUID', 'It wasn’t accepted. Updating the app may help.'],
])('describes "%s %s"', (field, reason, expectedText) => {
  expect(describeFailure(i18n.t, { field, reason })).toBe(expectedText);
});
