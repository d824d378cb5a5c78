import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toChanges } from '@dev/builders/seedRecords';

import { generateDemoSeason, generateLargeSeason } from '../season';

const NOW = new Date('2026-03-02T15:00:00Z');

describe('generateDemoSeason', () => {
  const season = generateDemoSeason(NOW);

  it('returns equal records for equal dates', () => {
    expect(JSON.stringify(generateDemoSeason(NOW))).toBe(JSON.stringify(season));
  });

  it('has rosters of 24, 18 and 60 athletes', () => {
    const athleteCounts = season.rosters.map(
      roster => season.athletes.filter(athlete => athlete.rosterId === roster.id).length,
    );

    expect(athleteCounts).toEqual([24, 18, 60]);
  });

  it('uses all seven default protocols', () => {
    expect(new Set(season.sets.map(set => set.protocolId)).size).toBe(7);
  });

  it('has sessions from six months ago until yesterday', () => {
    const agesDays = season.sessions.map(session =>
      differenceInCalendarDays(NOW, session.startedAt),
    );

    expect([Math.max(...agesDays), Math.min(...agesDays)]).toEqual([178, 1]);
  });

  it('gives every record its own id', () => {
    const ids = toChanges(season).map(change => change.id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe('generateLargeSeason', () => {
  it('has exactly the requested numbers of athletes and jumps', () => {
    const season = generateLargeSeason({ now: NOW, athleteCount: 7, jumpCount: 100 });

    expect([season.athletes.length, season.jumps.length]).toEqual([7, 100]);
  });
});
