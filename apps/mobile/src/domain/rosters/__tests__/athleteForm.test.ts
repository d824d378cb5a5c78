import {
  createAthleteFormSchema,
  toAthleteFormValues,
  type AthleteDetails,
  type AthleteFormValues,
} from '../athleteForm';
import { ATHLETE_FORM_MESSAGES } from './formMessages';

const schema = createAthleteFormSchema(ATHLETE_FORM_MESSAGES, '2026-03-02');

function parseForm(values: Partial<AthleteFormValues>) {
  return schema.safeParse({ ...toAthleteFormValues(), firstName: 'Maya', ...values });
}

describe('createAthleteFormSchema', () => {
  it('stores empty optional fields as null', () => {
    expect(parseForm({ bib: ' ', massKg: ' ', notes: '\n' }).data).toEqual({
      firstName: 'Maya',
      lastName: '',
      bib: null,
      birthDate: null,
      sex: null,
      massKg: null,
      notes: null,
    });
  });

  it('stores a lone last name as the first name', () => {
    expect(parseForm({ firstName: '', lastName: 'Pelé' }).data).toMatchObject({
      firstName: 'Pelé',
      lastName: '',
    });
  });

  it.each(['72,5', '72.5'])('reads the mass %j as 72.5 kg', massKg => {
    expect(parseForm({ massKg }).data?.massKg).toBe(72.5);
  });

  it.each([20, 250])('accepts a mass of %d kg', massKg => {
    expect(parseForm({ massKg: String(massKg) }).data?.massKg).toBe(massKg);
  });

  it.each(['02', '#02'])('stores the bib %j as "02"', bib => {
    expect(parseForm({ bib }).data?.bib).toBe('02');
  });

  it('accepts today as a birth date', () => {
    expect(parseForm({ birthDate: '2026-03-02' }).data?.birthDate).toBe('2026-03-02');
  });

  it.each([
    ['firstName', ' ', 'nameRequired'],
    ['massKg', '19.9', 'massInvalid'],
    ['massKg', '250.1', 'massInvalid'],
    ['massKg', 'heavy', 'massInvalid'],
    ['birthDate', '2026-03-03', 'birthDateInFuture'],
    ['birthDate', '0208-03-03', 'birthDateInvalid'],
  ])('rejects the %s %j', (field, value, message) => {
    expect(parseForm({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it.each([
    ['lastName', 61, 'nameTooLong'],
    ['bib', 11, 'bibTooLong'],
    ['notes', 2001, 'notesTooLong'],
  ])('rejects %s of %i characters', (field, length, message) => {
    expect(parseForm({ [field]: 'a'.repeat(length) }).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it('reports a missing name together with other errors', () => {
    const { error } = parseForm({ firstName: '', massKg: '5' });

    expect(error?.issues.map(issue => issue.message)).toEqual(['nameRequired', 'massInvalid']);
  });

  it('saves an unedited athlete unchanged', () => {
    const details: AthleteDetails = {
      firstName: 'Maya',
      lastName: 'Okafor',
      bib: '02',
      birthDate: '2009-05-17',
      sex: 'F',
      massKg: 66.25,
      notes: 'Setter\nLeft knee',
    };

    expect(schema.parse(toAthleteFormValues(details))).toEqual(details);
  });
});
