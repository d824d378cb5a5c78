import { buildSquad } from '@dev/builders/buildSquad';
import { createSeededRandom } from '@dev/demo/seededRandom';
import { buildSetScript } from '@dev/simulator/scripts';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import {
  COUNTERMOVEMENT,
  DEFAULT_PROTOCOLS,
  SINGLE_MAX_JUMP,
} from '@/domain/protocols/defaultProtocols';

import { expect, test } from './support/fixtures';
import { pressButton, pressControl } from './support/interactions';
import { openApp } from './support/openApp';
import {
  completeSetup,
  endSession,
  getJumpRows,
  pressSessionButton,
  sendJumps,
  sendScript,
  startSession,
  switchProtocol,
  waitForSheetsToClose,
} from './support/sessionSteps';
import { shareCsv } from './support/shareCsv';

const ABILITY = { heightCm: 38, groundMs: 210 };

/** Ends the session and returns each exported jump as "last name: air time". */
async function exportJumps(page: Page) {
  await endSession(page);
  await pressButton(page, 'Export session');
  const { data } = Papa.parse<Record<string, string>>(await shareCsv(page), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map(row => `${row.athlete_last}: ${row.air_ms}`);
}

/** A landing after 3 s or more is a step or a drop onto the mat, not a jump. */
function listAirTimesMs(script: ReturnType<typeof buildSetScript>) {
  return script
    .filter(step => step.type === 'land' && step.delayMs < 3000)
    .map(step => step.delayMs);
}

test('from an empty app to a finished session', async ({ page }) => {
  const random = createSeededRandom(1);
  await openApp(page, { isMatPaired: false });
  await pressButton(page, 'Start session');
  await pressButton(page, /Gym mat/);
  await pressButton(page, 'New roster');
  await page.getByRole('textbox', { name: 'Roster name' }).fill('Sprinters');
  await pressButton(page, 'Create roster');
  await pressButton(page, 'Paste names');
  await page.getByRole('textbox', { name: 'Names' }).fill('Maya Okafor\nElena Petrov');
  await pressButton(page, 'Check names');
  await pressButton(page, 'Add 2 athletes');
  await pressButton(page, 'Continue to session');
  await completeSetup(page);

  for (const protocol of DEFAULT_PROTOCOLS) {
    const script = buildSetScript({ protocol, ability: ABILITY, random });
    await switchProtocol(page, protocol);
    await sendScript(page, script);
    await expect(page.getByText('Set complete')).toBeVisible();
    await expect(getJumpRows(page)).toHaveCount(listAirTimesMs(script).length);
  }
  await endSession(page);

  await expect(page.getByRole('button', { name: 'Export session' })).toBeVisible();
});

test('squad session', async ({ page }) => {
  const random = createSeededRandom(2);
  const squad = buildSquad(25);
  const expectedJumps: string[] = [];
  await openApp(page, { records: squad });
  await startSession(page);

  for (const [index, { lastName }] of squad.athletes.entries()) {
    const script = buildSetScript({ protocol: COUNTERMOVEMENT, ability: ABILITY, random });
    // The coach taps Next before the step-off for every second athlete, and after it for the rest.
    const tapIndex = script.length - (index % 2);
    await sendScript(page, script.slice(0, tapIndex));
    await expect(page.getByText('Set complete')).toBeVisible();
    expect(await page.getByRole('alert').allTextContents()).toEqual([]);
    await pressSessionButton(page, /^Next: /);
    await sendScript(page, script.slice(tapIndex));
    expectedJumps.push(...listAirTimesMs(script).map(airMs => `${lastName}: ${airMs}`));
  }

  expect(expectedJumps).toHaveLength(75);
  expect(await exportJumps(page)).toEqual(expectedJumps);
});

test('walk-in', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page, { protocol: SINGLE_MAX_JUMP });

  await sendJumps(page, [520]);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Move set to another athlete');
  await pressButton(page, /Tess Whitford/);
  await pressSessionButton(page, 'Next: Maya Okafor');
  await sendJumps(page, [500]);
  await expect(page.getByText('Set complete')).toBeVisible();

  await pressButton(page, 'Queue');
  await pressButton(page, 'Add athlete');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('41 Jo Adams');
  await pressButton(page, 'Test now');
  await waitForSheetsToClose(page);
  await sendJumps(page, [510]);
  await expect(page.getByText('Set complete')).toBeVisible();

  await pressButton(page, 'Queue');
  await pressControl(page, 'radio', 'Ranking');
  await expect(page.getByRole('button', { name: / cm$/ })).toHaveText([
    /^1Tess Whitford33\.2/,
    /^2Jo Adams31\.9/,
    /^3Maya Okafor.*30\.7/,
  ]);
  await pressButton(page, /Maya Okafor/);
  expect((await exportJumps(page)).sort()).toEqual(['Adams: 510', 'Okafor: 500', 'Whitford: 520']);
});

test('dragging an athlete changes the jump order', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await pressButton(page, 'Start session');
  const handles = page.getByTestId('drag-handle');
  await handles.last().hover();
  const firstBox = (await handles.first().boundingBox())!;

  await page.mouse.down();
  // The drag starts on press-in, which a browser reports after a short delay.
  await page.waitForTimeout(200);
  await page.mouse.move(firstBox.x + firstBox.width / 2, firstBox.y, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('checkbox')).toHaveText([/Tess/, /Maya/, /Elena/]);
});
