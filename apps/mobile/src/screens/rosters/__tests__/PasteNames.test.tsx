import { spyOnBackButton } from '@dev/testing/backButton';
import { doubleTapButton, pressButton, pressControl, typeText } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';

import { listAddedAthletes, renderRosterDetail } from './renderRosters';

const SAM = { firstName: 'Sam', lastName: 'Reed' };
const RUBY = { firstName: 'Ruby', lastName: 'Stone' };

async function renderNameEntry(clipboardText = '') {
  const app = await renderRosterDetail();
  app.services.clipboard.setText(clipboardText);
  await pressButton('Paste names');
  return app;
}

async function renderPreview(text: string) {
  const app = await renderNameEntry(text);
  await pressButton('Paste from clipboard');
  return app;
}

describe('entering names', () => {
  it('adds typed names', async () => {
    const app = await renderNameEntry();
    await typeText('Names', '#02 Sam Reed\nStone, Ruby');

    await pressButton('Check names');
    await pressButton('Add 2 athletes');

    expect(listAddedAthletes(app)).toMatchObject([{ ...SAM, bib: '02' }, RUBY]);
  });

  it('appends the clipboard to typed names', async () => {
    await renderNameEntry('Ruby Stone');
    await typeText('Names', 'Sam Reed');

    await pressButton('Paste from clipboard');

    expect(screen.getByText('Add 2 athletes')).toBeOnTheScreen();
  });

  it('says when the clipboard is empty', async () => {
    await renderPreview(' ');

    expect(screen.getByText(/^There’s nothing to paste/)).toBeOnTheScreen();
  });

  it('asks for a name when there is no text', async () => {
    await renderNameEntry();

    await pressButton('Check names');

    expect(screen.getByText('Paste or type at least one name.')).toBeOnTheScreen();
  });

  it('refuses a clipboard of over 2,000 lines', async () => {
    await renderPreview('Sam Reed\n'.repeat(2001));

    expect(screen.getByText(/^That’s more than 2,000 lines/)).toBeOnTheScreen();
  });

  it('refuses over 2,000 lines as soon as they are in the field', async () => {
    await renderNameEntry();

    await typeText('Names', 'Sam Reed\n'.repeat(2001));

    expect(screen.getByText(/^That’s more than 2,000 lines/)).toBeOnTheScreen();
  });

  it('asks before discarding typed names', async () => {
    const pressBackButton = spyOnBackButton();
    await renderNameEntry();
    await typeText('Names', 'Sam Reed');

    await pressBackButton();

    expect(
      screen.getByText('Discard your changes?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('skips an athlete who is already on the roster', async () => {
    const app = await renderPreview('Maya Okafor\nSam Reed');

    await pressButton('Add 1 athlete');

    expect(listAddedAthletes(app)).toMatchObject([SAM]);
  });

  it('adds a duplicate that the coach includes', async () => {
    const app = await renderPreview('#9 Maya Okafor');

    await pressButton('Already on roster');
    await pressButton('Include');
    await pressButton('Add 1 athlete');

    expect(listAddedAthletes(app)).toMatchObject([{ lastName: 'Okafor', bib: '9' }]);
  });

  it('swaps first and last name for the whole list', async () => {
    const app = await renderPreview('Reed Sam\nStone Ruby');

    await pressControl('radio', 'Last First');
    await pressButton('Add 2 athletes');

    expect(listAddedAthletes(app)).toMatchObject([SAM, RUBY]);
  });

  it('swaps first and last name for one line', async () => {
    const app = await renderPreview('Reed Sam\nRuby Stone');

    await pressButton('Reed Sam');
    await pressButton('Swap first and last name');
    await pressButton('Save');
    await pressButton('Add 2 athletes');

    expect(listAddedAthletes(app)).toMatchObject([SAM, RUBY]);
  });

  it('adds a name as corrected', async () => {
    const app = await renderPreview('Sam Red');

    await pressButton('Sam Red');
    await typeText('Last name', 'Reed');
    await pressButton('Save');
    await pressButton('Add 1 athlete');

    expect(listAddedAthletes(app)).toMatchObject([SAM]);
  });

  it('leaves out a line on request', async () => {
    const app = await renderPreview('Lincoln High\nSam Reed');

    await pressButton('Lincoln High');
    await pressButton('Leave out');
    await pressButton('Add 1 athlete');

    expect(listAddedAthletes(app)).toMatchObject([SAM]);
  });

  it('names the columns that it left out', async () => {
    await renderPreview('Name\tPosition\tGrade\nSam Reed\tSetter\t11');

    expect(screen.getByText('Columns left out: Position, Grade')).toBeOnTheScreen();
  });

  it('gives the number and reason of an unreadable line', async () => {
    await renderPreview('Sam Reed\n\n#6');

    expect(screen.getByText('Line 3: A name is missing.')).toBeOnTheScreen();
  });

  it('adds an unreadable line once it is fixed', async () => {
    const app = await renderPreview('sam.reed@example.com');

    await pressButton('sam.reed@example.com');
    await typeText('First name', 'Sam');
    await typeText('Last name', 'Reed');
    await pressButton('Include');
    await pressButton('Add 1 athlete');

    expect(listAddedAthletes(app)).toMatchObject([SAM]);
  });

  it('returns to the pasted text for editing', async () => {
    await renderPreview('Sam Reed');

    await pressButton('Edit the list');

    expect(screen.getByLabelText('Names')).toHaveDisplayValue('Sam Reed');
  });
});

describe('saving', () => {
  it('adds each athlete once on a double tap', async () => {
    const app = await renderPreview('Sam Reed\nRuby Stone');

    await doubleTapButton('Add 2 athletes');

    expect(listAddedAthletes(app)).toMatchObject([SAM, RUBY]);
  });

  it('says when storage is full', async () => {
    const app = await renderPreview('Sam Reed\nRuby Stone');
    app.services.storage.failWrites();

    await pressButton('Add 2 athletes');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('adds each athlete once on a retry after storage filled up midway', async () => {
    const app = await renderPreview('Sam Reed\nRuby Stone');
    app.services.storage.failWrites({ afterCount: 2 });
    await pressButton('Add 2 athletes');
    app.services.storage.allowWrites();

    await pressButton('Add 2 athletes');

    expect(listAddedAthletes(app)).toMatchObject([SAM, RUBY]);
  });
});
