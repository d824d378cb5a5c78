import { buildSquad } from '@dev/builders/buildSquad';

import { fillField } from './support/accountSteps';
import { expectStatistics } from './support/expectStatistics';
import { expect, test } from './support/fixtures';
import { pressButton, pressControl } from './support/interactions';
import { openApp } from './support/openApp';
import { completeSetup, endSession, sendJumps } from './support/sessionSteps';

const SET_STATISTICS = ['Mean: 1.36', 'Best 2: 1.47', 'Fatigue index: 15.3 %'];

test('editing a timed hurdle protocol leaves its earlier set unchanged', async ({ page }) => {
  const squad = buildSquad(1);
  await openApp(page, { records: squad });

  await test.step('build the protocol with all three advanced settings', async () => {
    await pressControl(page, 'tab', 'Protocols');
    await pressButton(page, 'New protocol');
    await fillField(page, 'Protocol name', 'Timed hurdles');
    await pressControl(page, 'radio', 'Hurdle');
    await pressControl(page, 'radio', 'Duration');
    await fillField(page, 'Time limit', '5');
    await pressControl(page, 'switch', 'Exclude the first jump');
    await pressControl(page, 'switch', 'Average the best jumps');
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);
    await pressButton(page, 'Save');
  });

  await test.step('run one set until its time is up', async () => {
    await pressButton(page, 'Start with this protocol');
    await completeSetup(page);
    await sendJumps(page, [520, 500, 480, 460, 440], { contactMs: 200 });
    await expectStatistics(page, SET_STATISTICS);
    await endSession(page);
    await pressButton(page, 'Back');
  });

  await test.step('edit the protocol', async () => {
    await pressButton(page, 'Edit protocol');
    await fillField(page, 'Protocol name', 'Plain hurdles');
    await pressControl(page, 'radio', 'Count');
    await pressControl(page, 'switch', 'Exclude the first jump');
    await pressControl(page, 'switch', 'Average the best jumps');
    await pressControl(page, 'switch', 'Fatigue index');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Plain hurdles' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('sync the protocol and its set', async () => {
    await pressControl(page, 'tab', 'Settings');
    await expect(page.getByText('Up to date')).toBeVisible();
  });

  await pressControl(page, 'tab', 'History');
  await pressButton(page, /5 jumps/);
  await pressButton(page, new RegExp(squad.athletes[0]!.lastName));
  await expect(page.getByRole('heading', { name: 'Timed hurdles' })).toBeVisible();
  await expectStatistics(page, SET_STATISTICS);
});
