import { createWalkInFormSchema } from '../walkIn';

const schema = createWalkInFormSchema({
  queuedAthletes: [{ firstName: 'Zoë', lastName: 'Brandt', bib: '22' }],
  unqueuedAthletes: [
    { firstName: 'Sam', lastName: 'Reed', bib: '1' },
    { firstName: 'Sam', lastName: 'Reed', bib: '2' },
  ],
  formatError: error => error,
});

it('reads a name with a bib', () => {
  expect(schema.parse({ name: '14 Maya Okafor' })).toEqual({
    firstName: 'Maya',
    lastName: 'Okafor',
    bib: '14',
  });
});

it('accepts a queued name with another bib', () => {
  expect(schema.parse({ name: '23 Zoë Brandt' }).bib).toBe('23');
});

it.each([
  ['  ', 'missingName'],
  ['zoe brandt', 'alreadyQueued'],
  ['Sam Reed', 'ambiguous'],
])('rejects "%s" as %s', (name, expected) => {
  expect(schema.safeParse({ name }).error?.issues[0]?.message).toBe(expected);
});
