import { buildHistory, type SessionInput } from '@dev/builders/historyBuilder';
import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { pressButton, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

export const volleyball = buildRoster({ name: 'Varsity Volleyball' });
const sprinters = buildRoster({ name: 'Sprint Group' });

export const maya = buildAthlete({
  rosterId: volleyball.id,
  bib: '14',
  birthDate: '2008-03-17',
  massKg: 66,
  notes: 'Left ankle taped',
});
export const elena = buildAthlete({
  rosterId: volleyball.id,
  firstName: 'Elena',
  lastName: 'Petrov',
});
export const hana = buildAthlete({ rosterId: volleyball.id, firstName: 'Hana', lastName: 'Ito' });
export const sam = buildAthlete({ rosterId: sprinters.id, firstName: 'Sam', lastName: 'Reed' });

/** Repeats `sets` on February 1, 2026 and the following days. */
export function buildEarlierSessions(
  sessionCount: number,
  sets: SessionInput['sets'],
): SessionInput[] {
  return Array.from({ length: sessionCount }, (_, index) => ({
    startedAt: new Date(2026, 1, index + 1, 15).toISOString(),
    sets,
  }));
}

export function buildFridaySession(sets: SessionInput['sets']): SessionInput {
  return { startedAt: '2026-03-13T15:30', sets };
}

type RenderOptions = Parameters<typeof renderApp>[0];

export async function renderHistory(sessionInputs: SessionInput[], options?: RenderOptions) {
  const history = buildHistory(sessionInputs);
  const records = {
    rosters: [volleyball, sprinters],
    athletes: [maya, elena, hana, sam],
    ...history,
  };
  const app = await renderApp({ records, ...options });
  await pressControl('tab', 'History');
  return { ...app, ...history };
}

export async function renderFridaySession(sessionInputs: SessionInput[], options?: RenderOptions) {
  const app = await renderHistory(sessionInputs, options);
  await pressButton(/Friday, Mar 13/);
  return app;
}
