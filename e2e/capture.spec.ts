import { buildSquad } from '@dev/builders/buildSquad';

import { DEPTH_JUMP, SINGLE_MAX_JUMP, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { openApp, relaunchApp } from './support/openApp';
import {
  endSession,
  getJumpRows,
  pressSessionButton,
  sendEvents,
  sendJumps,
  startSession,
  swipeJump,
  switchProtocol,
} from './support/sessionSteps';

const RED = 'rgb(255, 122, 110)';
const GREEN = 'rgb(67, 220, 139)';

test('3. Height formula', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page, { protocol: SINGLE_MAX_JUMP });

  await sendEvents(page, 'T1000 L1500');

  await expect(page.getByTestId('live-value')).toHaveText('30.7 cm');
});

test('4. RSI', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page, { protocol: DEPTH_JUMP });

  await sendEvents(page, 'L0 T200 L700');

  await expect(page.getByTestId('live-value')).toHaveText('1.53');
  await expect(page.getByLabel('On ground: 200 ms')).toBeInViewport();
  await expect(page.getByLabel('Height: 30.7 cm')).toBeInViewport();
});

test('5. Invalid contact', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page);

  await sendEvents(page, 'T1000 L1050');

  await expect(page.getByRole('alert')).toContainText('Invalid contact');
  await expect(page.getByLabel('0 of 3 jumps')).toBeVisible();
});

test('6. Targets', async ({ page }) => {
  const targetBar = page.getByTestId('target-bar-fill');
  await openApp(page, { records: buildSquad() });
  await startSession(page, { targetValue: '30' });

  await sendJumps(page, [478]);
  await expect(page.getByTestId('live-value')).toHaveText('28.0 cm');
  await expect(targetBar).toHaveCSS('background-color', RED);

  await sendJumps(page, [503]);
  await expect(page.getByTestId('live-value')).toHaveText('31.0 cm');
  await expect(targetBar).toHaveCSS('background-color', GREEN);
});

test('7. Delete and undo', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page);
  await sendJumps(page, [500, 520, 510]);

  await swipeJump(page, 2);
  await pressButton(page, 'Undo');
  await expect(getJumpRows(page)).toHaveCount(3);
  await expect(page.getByTestId('live-value')).toHaveText('33.2 cm');

  await swipeJump(page, 2);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await expect(getJumpRows(page)).toHaveCount(2);
  await expect(page.getByTestId('live-value')).toHaveText('31.9 cm');
  await expect(page.getByLabel('Mean: 31.3 cm')).toBeVisible();
});

// `npm run bench` measures the duration of each step.
test('8. Athlete cycling', async ({ page }) => {
  await openApp(page, { records: buildSquad(60) });
  await startSession(page);

  for (let position = 1; position <= 60; position += 1) {
    await expect(page.getByText(`Athlete ${position} of 60`)).toBeVisible();
    await pressButton(page, /^Next: /);
  }

  await expect(page.getByText('Athlete 1 of 60')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});

test('9. Protocol switch', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page);
  await sendJumps(page, [500, 520]);
  const completedSetPush = page.waitForRequest(
    request => request.postData()?.includes('"state":"complete"') ?? false,
  );

  await switchProtocol(page, SQUAT_JUMP);

  await expect(page.getByRole('button', { name: 'Protocol: Squat jump ×3' })).toBeVisible();
  await expect(page.getByLabel('0 of 3 jumps')).toBeVisible();
  expect((await completedSetPush).postData()).toContain('"name":"Countermovement ×3"');
  await endSession(page);
  await expect(page.getByRole('button', { name: /Maya Okafor/ })).toContainText('33.2 cm');
});

test('a double tap on Next after a jump advances one athlete', async ({ page }) => {
  await openApp(page, { records: buildSquad() });
  await startSession(page);
  await sendJumps(page, [500]);
  await expect(getJumpRows(page)).toHaveCount(1);

  await page.getByRole('button', { name: /^Next: / }).dblclick();

  await expect(page.getByText('Athlete 2 of 3')).toBeVisible();
});

test('a reload mid-set reopens paused on the same athlete and jumps', async ({ page }) => {
  await openApp(page, { records: buildSquad(), isPersistent: true });
  await startSession(page);
  await pressSessionButton(page, 'Next: Elena Petrov');
  await sendJumps(page, [500, 520]);
  await expect(getJumpRows(page)).toHaveCount(2);

  await relaunchApp(page);
  await pressButton(page, 'Resume');

  await expect(page.getByRole('heading', { name: 'Elena Petrov' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expect(getJumpRows(page)).toHaveCount(2);
});
