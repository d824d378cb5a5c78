import { foldText } from '@/domain/text/foldText';

import type { ColumnLayout } from './columnLayout';

const SUBJECT_PREFIX_PATTERN = /^((athlete|player|student|participant)s?|(what is )?your) (?=\S)/;
const LABEL_NOISE_PATTERN = /\([^()]*\)|[ :*?/]/g;

// The labels are in the form that `foldLabel` returns. In each list, an earlier one takes precedence.
const FIRST_NAME_LABELS =
  'firstname firstnames first fname givenname givennames given forename vorname voornaam prenom'.split(
    ' ',
  );
const LAST_NAME_LABELS =
  'lastname last lname surname familyname family nachname achternaam cognome sobrenome apellido apellidos'.split(
    ' ',
  );
const FULL_NAME_LABELS = (
  'fullname name names lastfirst lastnamefirstname firstlast firstandlastname naam nom nome nombre ' +
  'athlete athletes player players student students participant participants'
).split(' ');
const BIB_LABELS = [
  ...['bib', 'jersey', 'uniform', 'shirt', 'vest'].flatMap(noun =>
    ['number', 'num', 'no', '#', ''].map(suffix => noun + suffix),
  ),
  ...'squadnumber squadno startnumber startnummer rugnummer dorsal dossard number numero nummer num no nr #'.split(
    ' ',
  ),
];
const ANY_NAME_LABEL_PATTERN = new RegExp(
  [...FIRST_NAME_LABELS, ...LAST_NAME_LABELS, ...FULL_NAME_LABELS].join('|'),
  'i',
);
const OTHER_LABEL_PATTERN =
  /^(age|birthdate|class|club|dateofbirth|dob|email|event|gender|grade|group|height|ht|id|mass|notes?|phone|pos|position|school|sex|sport|team|weight|wt|year|yr)$/;

/** "Player First Name (legal):" becomes "firstname". */
function foldLabel(cell: string): string {
  return foldText(cell.replaceAll('_', ' '))
    .replace(SUBJECT_PREFIX_PATTERN, '')
    .replace(LABEL_NOISE_PATTERN, '');
}

function findColumn(labels: string[], synonyms: string[]): number | undefined {
  const synonym = synonyms.find(candidate => labels.includes(candidate));
  return synonym === undefined ? undefined : labels.indexOf(synonym);
}

function findNameColumns(labels: string[]): ColumnLayout | null {
  const firstName = findColumn(labels, FIRST_NAME_LABELS);
  const lastName = findColumn(labels, LAST_NAME_LABELS);
  const fullName = findColumn(labels, FULL_NAME_LABELS);
  if (firstName === undefined && lastName === undefined) {
    return fullName === undefined ? null : { fullName };
  }
  // Beside "Surname", "Name" is the first name; beside "First name", it is the last name.
  return { firstName: firstName ?? fullName, lastName: lastName ?? fullName };
}

/** Returns the layout that a header row declares, or null if `cells` are not a header. */
export function parseHeader(cells: string[]): ColumnLayout | null {
  // Folding every cell of every row would take most of the time of a large import.
  if (!cells.some(cell => ANY_NAME_LABEL_PATTERN.test(cell))) return null;
  const labels = cells.map(foldLabel);
  const nameColumns = findNameColumns(labels);
  if (nameColumns === null) return null;

  const layout = { ...nameColumns, bib: findColumn(labels, BIB_LABELS) };
  const roleCount = Object.values(layout).filter(index => index !== undefined).length;
  // "Last" and "Player" are also last names, so one such cell alone does not make a header.
  const isHeader =
    roleCount > 1 ||
    labels.filter(Boolean).length === 1 ||
    labels.some(label => label.endsWith('name') || OTHER_LABEL_PATTERN.test(label));
  return isHeader ? layout : null;
}
