import { buildHistory } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { pressButton } from '@dev/testing/interactions';
import { renderApp, type RenderedApp } from '@dev/testing/renderApp';

import { listRosterAthletes } from '@/application/rosters/rosterQueries';

export const varsity = buildRoster({ name: 'Varsity Volleyball' });
export const maya = buildAthlete({
  rosterId: varsity.id,
  firstName: 'Maya',
  lastName: 'Okafor',
  bib: '14',
  birthDate: '2009-05-17',
});
const sofia = buildAthlete({
  rosterId: varsity.id,
  firstName: 'Sofía',
  lastName: 'Álvarez',
  bib: '4',
});
const hana = buildAthlete({ rosterId: varsity.id, firstName: 'Hana', lastName: 'Ito' });

/** Maya has two jumps and a discarded set, Sofía has one jump, and Hana has none. */
export const RECORDS = {
  rosters: [varsity, buildRoster({ name: 'Sprint Group' })],
  athletes: [maya, sofia, hana],
  ...buildHistory([
    {
      startedAt: '2026-03-13T15:30',
      sets: [
        { athlete: maya, jumps: [{ airMs: 700 }], state: 'discarded' },
        { athlete: maya, jumps: [{ airMs: 500 }, { airMs: 500 }] },
        { athlete: sofia, jumps: [{ airMs: 500 }] },
      ],
    },
  ]),
};

export async function renderRosterDetail() {
  const app = await renderApp({ records: RECORDS });
  await pressButton(/^Varsity Volleyball/);
  return app;
}

export function listStoredAthletes(app: RenderedApp) {
  return listRosterAthletes(app.readDatabase(), varsity.id);
}

export function listAddedAthletes(app: RenderedApp) {
  const seededIds = RECORDS.athletes.map(athlete => athlete.id);
  return listStoredAthletes(app).filter(athlete => !seededIds.includes(athlete.id));
}

/** Starts a session of Varsity Volleyball and returns to the Rosters tab without ending it. */
export async function renderWithOpenSession() {
  await renderApp({ records: { ...RECORDS, rosters: [varsity] } });
  await pressButton('Start session');
  await pressButton('Start with 3 athletes');
  await pressButton('End or leave session');
  await pressButton('Leave it open');
}
