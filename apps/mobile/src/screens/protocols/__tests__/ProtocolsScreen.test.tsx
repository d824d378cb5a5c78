import { buildAthlete, buildCustomProtocol, buildRoster } from '@dev/builders/recordBuilders';
import type { PhoneState } from '@dev/fakes/phoneState';
import { doubleTapButton, pressButton, pressControl } from '@dev/testing/interactions';
import { pullRemoteRecords, TOMBSTONE } from '@dev/testing/remoteRecords';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const customProtocol = buildCustomProtocol({ name: 'Approach', jumpCount: 4, restSec: 30 });

async function openProtocols(phoneState?: PhoneState) {
  const app = await renderApp(phoneState);
  await pressControl('tab', 'Protocols');
  return app;
}

async function openCustomProtocol() {
  const app = await openProtocols({ records: { protocols: [customProtocol] } });
  await pressButton(/Approach/);
  return app;
}

describe('the list', () => {
  it('counts the built-in and custom protocols', async () => {
    await openProtocols({ records: { protocols: [customProtocol] } });

    expect(screen.getByText('7 built in · 1 of your own')).toBeOnTheScreen();
  });

  it('describes a custom protocol in one line', async () => {
    await openProtocols({ records: { protocols: [customProtocol] } });

    expect(screen.getByText('Height · 4 jumps · 30 s rest')).toBeOnTheScreen();
  });
});

describe('a default protocol', () => {
  it.each([
    [/Countermovement ×3/, /Dip quickly/],
    [/Squat jump ×3/, /Hold a half squat/],
    [/Depth jump 30 cm ×3/, /Drop onto the mat/],
    [/Hurdle hop ×5/, /Hop over the hurdle/],
    [/Repeated jumps ×10/, /Bounce as high/],
    [/Continuous 15 s/, /until time is up/],
    [/Single max jump/, /Swing your arms/],
  ])('%s has its own instruction', async (name, expectedInstruction) => {
    await openProtocols();

    await pressButton(name);

    expect(screen.getByText(expectedInstruction)).toBeOnTheScreen();
  });

  it('cannot be edited or deleted', async () => {
    await openProtocols();

    await pressButton(/Squat jump/);

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('shows the box height in the units of the account', async () => {
    await openProtocols({ settings: { units: 'in' } });

    await pressButton(/Depth jump/);

    expect(screen.getByLabelText('Box height: 11.8 in')).toBeOnTheScreen();
  });

  it('is selected in the session that starts from its page', async () => {
    const roster = buildRoster();
    await openProtocols({
      records: { rosters: [roster], athletes: [buildAthlete({ rosterId: roster.id })] },
    });
    await pressButton(/Hurdle hop/);

    await pressButton('Start with this protocol');

    expect(screen.getByRole('heading', { name: 'New session' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Hurdle hop ×5/ })).toBeOnTheScreen();
  });
});

describe('deleting a custom protocol', () => {
  it('keeps the protocol when the coach cancels', async () => {
    const { readDatabase } = await openCustomProtocol();
    await pressButton('Delete protocol');

    await pressButton('Cancel');

    expect(readDatabase().protocols.listAll()).toHaveLength(1);
  });

  it('returns to the list without the protocol, even after a double tap', async () => {
    await openCustomProtocol();
    await pressButton('Delete protocol');

    await doubleTapButton('Delete');

    expect(screen.getByText('7 built in · tap + to add your own')).toBeOnTheScreen();
  });

  it('says so when storage is full', async () => {
    const { services } = await openCustomProtocol();
    await pressButton('Delete protocol');
    services.storage.failWrites();

    await pressButton('Delete');

    expect(screen.getAllByText(/Couldn’t save/)).not.toHaveLength(0);
  });

  it('on another phone is explained on the open page', async () => {
    const app = await openCustomProtocol();

    await pullRemoteRecords(app, { protocols: [{ ...customProtocol, ...TOMBSTONE }] });

    expect(screen.getByText('This protocol was deleted')).toBeOnTheScreen();
  });
});
