import { formatAthleteName } from '../athleteName';
import { sortAthletes } from '../sortAthletes';
import { buildIdentity } from './identities';

describe('sortAthletes', () => {
  it('sorts by last name, ignoring case and accents', () => {
    const athletes = ['Zhang', 'de la Cruz', 'Álvarez', 'Brandt'].map(name =>
      buildIdentity('Ana', name),
    );

    expect(sortAthletes(athletes).map(athlete => athlete.lastName)).toEqual([
      'Álvarez',
      'Brandt',
      'de la Cruz',
      'Zhang',
    ]);
  });

  it('sorts equal last names by first name', () => {
    const athletes = [buildIdentity('Sam', 'Reed'), buildIdentity('Ana', 'Reed')];

    expect(sortAthletes(athletes).map(formatAthleteName)).toEqual(['Ana Reed', 'Sam Reed']);
  });

  it('sorts equal names by the numeric value of the bib', () => {
    const athletes = [buildIdentity('Sam', 'Reed', '10'), buildIdentity('Sam', 'Reed', '9')];

    expect(sortAthletes(athletes).map(athlete => athlete.bib)).toEqual(['9', '10']);
  });

  it('sorts a single name among the last names', () => {
    const athletes = [
      buildIdentity('Pelé', ''),
      buildIdentity('Sam', 'Reed'),
      buildIdentity('Zoë', 'Brandt'),
    ];

    expect(sortAthletes(athletes).map(formatAthleteName)).toEqual([
      'Zoë Brandt',
      'Pelé',
      'Sam Reed',
    ]);
  });
});
