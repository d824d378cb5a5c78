import { buildSquad } from '@dev/builders/buildSquad';
import { buildHistory } from '@dev/builders/historyBuilder';
import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { captureOnText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';
import { markDeleted, pushFromAnotherPhone } from '../support/remoteChanges';
import { startSession } from '../support/sessionSteps';

const squad = buildSquad();
const maya = squad.athletes[0]!;
const RECORDS = {
  ...squad,
  ...buildHistory([{ startedAt: '2025-11-26T11:58', sets: [{ athlete: maya, jumps: [30] }] }]),
  protocols: [buildCustomProtocol()],
};

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: RECORDS });
  await pushFromAnotherPhone(page, RECORDS);
});

test('the screen of a deleted roster', async ({ page }) => {
  await pressButton(page, /^Varsity Volleyball/);
  await pushFromAnotherPhone(page, { rosters: RECORDS.rosters.map(markDeleted) });
  await captureOnText(page, 'This roster was deleted', 'roster-deleted');
});

test('the screen of a deleted athlete', async ({ page }) => {
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Maya/);
  await pushFromAnotherPhone(page, { athletes: [markDeleted(maya)] });
  await captureOnText(page, 'This athlete was deleted', 'athlete-deleted');
});

test('the screen of a deleted session', async ({ page }) => {
  await pressControl(page, 'tab', 'History');
  await pressButton(page, /1 jump/);
  await pushFromAnotherPhone(page, { sessions: RECORDS.sessions.map(markDeleted) });
  await captureOnText(page, 'This session was deleted', 'session-deleted');
});

test('the screen of a deleted protocol', async ({ page }) => {
  await pressControl(page, 'tab', 'Protocols');
  await pressButton(page, /^Approach jump/);
  await pushFromAnotherPhone(page, { protocols: RECORDS.protocols.map(markDeleted) });
  await captureOnText(page, 'This protocol was deleted', 'protocol-deleted');
});

test('charts whose only session is deleted', async ({ page }) => {
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, /^Maya/);
  await pressButton(page, 'Charts');
  await pushFromAnotherPhone(page, { sessions: RECORDS.sessions.map(markDeleted) });
  await captureOnText(page, /The chart starts with/, 'charts-no-jumps');
});

test('an export whose only roster is deleted', async ({ page }) => {
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Export');
  await pushFromAnotherPhone(page, { rosters: RECORDS.rosters.map(markDeleted) });
  await pressControl(page, 'radio', 'Athlete');
  await pressButton(page, 'Choose an athlete');
  await captureOnText(page, 'No athletes yet', 'export-athlete-picker-empty');
});

test('a session whose current athlete is deleted', async ({ page }) => {
  await startSession(page);
  await pushFromAnotherPhone(page, { athletes: [markDeleted(maya)] });
  await captureOnText(page, 'That athlete was deleted', 'live-athlete-deleted');
});

test('a session whose roster is deleted', async ({ page }) => {
  await startSession(page);
  await pushFromAnotherPhone(page, { rosters: RECORDS.rosters.map(markDeleted) });
  await captureOnText(page, 'This session is closed', 'live-closed');
});
