import { searchAthletes } from '../searchAthletes';
import { buildIdentity } from './identities';

const ATHLETES = [
  buildIdentity('Sofía', 'Álvarez', '4'),
  buildIdentity('Maya', 'Okafor', '14'),
  buildIdentity('Mary Kate', 'O’Neill', 'A7'),
  buildIdentity('Jada', 'Williams-Cole'),
];

function searchFirstNames(query: string) {
  return searchAthletes(ATHLETES, query).map(athlete => athlete.firstName);
}

describe('searchAthletes', () => {
  it.each([
    ['ignores case and accents in the name', 'ALVAREZ', ['Sofía']],
    ['ignores accents in the query', 'okáfor', ['Maya']],
    ['matches words in any order', 'oka may', ['Maya']],
    ['matches "Last, First"', 'Okafor, Maya', ['Maya']],
    ['requires every word', 'maya alvarez', []],
    ['ignores the kind of apostrophe', "o'neill", ['Mary Kate']],
    ['treats a hyphen as a space', 'williams cole', ['Jada']],
    ['matches a bib', '14', ['Maya']],
    ['matches a bib after #', '#14', ['Maya']],
    ['matches a bib from its start only', '4', ['Sofía']],
    ['matches only bibs after #', '#a', ['Mary Kate']],
    ['keeps everyone for a blank query', ' ', ['Sofía', 'Maya', 'Mary Kate', 'Jada']],
  ])('%s', (_, query, expected) => {
    expect(searchFirstNames(query)).toEqual(expected);
  });
});
