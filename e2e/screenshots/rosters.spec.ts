import { buildAthlete, buildRoster } from '@dev/builders/recordBuilders';
import { generateDemoSeason } from '@dev/demo/season';

import { fillField } from '../support/accountSteps';
import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl, setOnline } from '../support/interactions';
import { openApp } from '../support/openApp';
import { startSession } from '../support/sessionSteps';

const roster = buildRoster({ name: 'Varsity Volleyball' });
const maya = buildAthlete({
  rosterId: roster.id,
  bib: '14',
  birthDate: '2009-05-17',
  sex: 'F',
  massKg: 66,
  notes: 'Setter. Left ankle taped.',
});
const SMALL_ROSTER = { rosters: [roster], athletes: [maya] };

const WRITTEN_NAMES = `4 Sofia Álvarez
12 Mary Kate O’Neill
14 Maya Okafor
21 Anouk van der Berg
8 Jada Williams-Cole
27 Linh Nguyễn
Stone, Ruby`;

const SPREADSHEET_WITH_ERRORS = `Lincoln High 2026
Jersey,Last name,First name,Position,Grade
4,Álvarez,Sofia,Libero,11
12,"O’Neill,Mary Kate,Middle,12
9,,,Setter,10
6,Stone,Ruby,Outside,11
6,Stone,Ruby,Outside,11`;

test('first roster', async ({ page }) => {
  await page.route('**/sync', () => undefined);
  await openApp(page, { isMatPaired: false });
  await captureScreen(page, 'rosters-first-sync');
  await setOnline(page, false);
  await captureOnText(page, 'This phone hasn’t synced yet', 'rosters-not-synced');
  await page.unroute('**/sync');
  await setOnline(page, true);
  await page.getByText('This phone hasn’t synced yet').waitFor({ state: 'hidden' });
  await captureOnText(page, 'Create your first roster', 'rosters-empty');
  await pressButton(page, 'New roster');
  await captureScreen(page, 'roster-create');
  await pressButton(page, 'Create roster');
  await captureScreen(page, 'roster-create-error');
  await fillField(page, 'Roster name', 'Varsity Volleyball');
  await pressButton(page, 'Create roster');
  await captureScreen(page, 'roster-detail-empty');
});

test('rosters with results', async ({ page }) => {
  await openApp(page, { records: generateDemoSeason(new Date()) });
  await page.getByText(/ mean/).nth(2).waitFor();
  await captureScreen(page, 'rosters');
  await pressButton(page, 'More actions for Varsity Volleyball');
  await captureScreen(page, 'roster-menu');
  await pressButton(page, 'Delete roster');
  await captureOnText(page, /also deletes/, 'roster-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Varsity Volleyball/);
  await page.getByRole('heading', { name: /^Latest/ }).waitFor();
  await captureScreen(page, 'roster-detail');
  await pressButton(page, 'Edit athletes');
  await captureScreen(page, 'roster-detail-editing');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'roster-detail-no-matches');
});

test('long names', async ({ page }) => {
  const name = 'Northern Regional Under-18 Girls Development Squad 2026–27';
  const athletes = [
    buildAthlete({
      rosterId: roster.id,
      firstName: 'María de los Ángeles',
      lastName: 'Featherstonehaugh-Cholmondeley',
      bib: 'NR-2026-14',
    }),
    buildAthlete({ rosterId: roster.id, firstName: 'Pelé', lastName: '' }),
  ];
  await openApp(page, { records: { rosters: [{ ...roster, name }], athletes } });
  await captureScreen(page, 'rosters-long-name');
  await pressButton(page, /^Northern/);
  await captureScreen(page, 'roster-detail-long-names');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Rename roster');
  await captureScreen(page, 'roster-rename');
});

test('roster for a session', async ({ page }) => {
  await openApp(page, { records: { rosters: [roster] } });
  await pressButton(page, 'Start session');
  await pressButton(page, 'Add athletes');
  await pressButton(page, 'Add athlete');
  await captureScreen(page, 'athlete-form-new');
  await fillField(page, 'First name', 'Maya');
  await pressButton(page, 'Save athlete');
  await captureScreen(page, 'roster-detail-continue');
});

test('deletions that an open session prevents', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await startSession(page);
  await pressButton(page, 'End or leave session');
  await pressButton(page, 'Leave it open');
  await pressButton(page, 'More actions for Varsity Volleyball');
  await pressButton(page, 'Delete roster');
  await captureScreen(page, 'roster-delete-refused');
  await pressButton(page, 'Close');
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Edit athletes');
  await pressButton(page, 'Delete Maya Okafor');
  await captureOnText(page, 'Maya Okafor is in the open session', 'athlete-delete-refused');
});

test('athlete form', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Edit athletes');
  await pressButton(page, 'Edit Maya Okafor');
  await captureScreen(page, 'athlete-form');
  await pressButton(page, 'Delete Maya Okafor');
  await fillField(page, 'Type “DELETE” to confirm', 'DELETE');
  await captureScreen(page, 'athlete-delete');
  await pressButton(page, 'Cancel');
  await fillField(page, 'First name', '');
  await fillField(page, 'Last name', '');
  await fillField(page, 'Body mass (kg)', '660');
  await pressControl(page, 'radio', 'Not set');
  await pressButton(page, 'Save athlete');
  await captureScreen(page, 'athlete-form-errors');
  await pressButton(page, 'Close');
  await captureScreen(page, 'athlete-form-discard');
});

test('an athlete that cannot be saved', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Add athlete');
  await fillField(page, 'First name', 'María de los Ángeles');
  await fillField(page, 'Last name', 'Featherstonehaugh-Cholmondeley');
  await page.evaluate(() => window.airmarkPreview.services.storage.failWrites());
  await pressButton(page, 'Save athlete');
  await captureOnText(page, /Couldn’t save/, 'athlete-form-save-failed');
});

test('pasting no new names', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Paste names');
  await page.evaluate(() => window.airmarkPreview.services.clipboard.setText(' '));
  await pressButton(page, 'Paste from clipboard');
  await captureOnText(page, /nothing to paste/, 'paste-names-empty-clipboard');
  await fillField(page, 'Names', 'Sam Reed');
  await pressButton(page, 'Check names');
  await pressButton(page, /Sam Reed/);
  await captureOnText(page, 'Leave out', 'paste-names-edit-line');
  await pressButton(page, 'Leave out');
  await captureOnText(page, 'No athletes to add', 'paste-names-none-to-add');
});

test('paste names', async ({ page }) => {
  await openApp(page, { records: SMALL_ROSTER });
  await pressButton(page, /^Varsity Volleyball/);
  await pressButton(page, 'Paste names');
  await captureScreen(page, 'paste-names');
  await page.evaluate(() =>
    window.airmarkPreview.services.clipboard.setText('Sam Reed\n'.repeat(2001)),
  );
  await pressButton(page, 'Paste from clipboard');
  await captureScreen(page, 'paste-names-too-long');
  await fillField(page, 'Names', WRITTEN_NAMES);
  await pressButton(page, 'Check names');
  await captureScreen(page, 'paste-names-preview');
  await pressButton(page, /Already on roster/);
  await captureScreen(page, 'paste-names-duplicate');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit the list');
  await fillField(page, 'Names', SPREADSHEET_WITH_ERRORS);
  await pressButton(page, 'Check names');
  await captureScreen(page, 'paste-names-errors');
  await pressButton(page, /Line 4/);
  await captureScreen(page, 'paste-names-fix-line');
});
