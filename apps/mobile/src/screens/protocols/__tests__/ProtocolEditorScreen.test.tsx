import { buildCustomProtocol } from '@dev/builders/recordBuilders';
import type { PhoneState } from '@dev/fakes/phoneState';
import { doubleTapButton, pressButton, pressControl, typeText } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openProtocols(phoneState?: PhoneState) {
  const app = await renderApp(phoneState);
  await pressControl('tab', 'Protocols');
  return { ...app, listStoredProtocols: () => app.readDatabase().protocols.listAll() };
}

async function startNewProtocol() {
  const app = await openProtocols();
  await pressButton('New protocol');
  await typeText('Protocol name', 'Pogo');
  return app;
}

describe('saving', () => {
  it('stores every typed, stepped and toggled value', async () => {
    const { listStoredProtocols } = await startNewProtocol();
    await pressControl('radio', 'Hurdle');
    await typeText('Hurdle height', '42,5');
    await pressControl('radio', 'Duration');
    await pressButton('Increase: Time limit');
    await pressControl('checkbox', '1 RSI');
    await pressControl('switch', 'Exclude the first jump');
    await pressControl('switch', 'Average the best jumps');
    await typeText('Jumps to average', '4');

    await pressButton('Save');

    expect(listStoredProtocols()).toMatchObject([
      {
        isDefault: false,
        name: 'Pogo',
        jumpType: 'hurdle',
        boxHeightCm: null,
        hurdleHeightCm: 42.5,
        mode: 'duration',
        jumpCount: null,
        durationSec: 20,
        restSec: 0,
        metrics: ['ground', 'height', 'air'],
        excludeFirst: true,
        bestN: 4,
        showDropOff: true,
      },
    ]);
  });

  it('opens the page of the new protocol', async () => {
    await startNewProtocol();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Pogo' })).toBeOnTheScreen();
  });

  it('stores one protocol after a double tap', async () => {
    const { listStoredProtocols } = await startNewProtocol();

    await doubleTapButton('Save');

    expect(listStoredProtocols()).toHaveLength(1);
  });

  it('keeps the form when storage is full', async () => {
    const { services } = await startNewProtocol();
    services.storage.failWrites();

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Protocol name')).toHaveDisplayValue('Pogo');
  });

  it('succeeds on a second attempt once storage is free', async () => {
    const { services, listStoredProtocols } = await startNewProtocol();
    services.storage.failWrites();
    await pressButton('Save');
    services.storage.allowWrites();

    await pressButton('Save');

    expect(listStoredProtocols()).toHaveLength(1);
  });

  it('duplicates a default without changing its height in inches', async () => {
    const { listStoredProtocols } = await openProtocols({ settings: { units: 'in' } });
    await pressButton(/Depth jump/);
    await pressButton('Duplicate');

    await pressButton('Save');

    expect(listStoredProtocols()).toMatchObject([
      { name: 'Depth jump 30 cm ×3 copy', boxHeightCm: 30 },
    ]);
  });

  it('stores one copy after double taps on Duplicate and Save', async () => {
    const { listStoredProtocols } = await openProtocols();
    await pressButton(/Depth jump/);

    await doubleTapButton('Duplicate');
    await doubleTapButton('Save');

    expect(listStoredProtocols()).toHaveLength(1);
    expect(screen.queryByLabelText('Protocol name')).toBeNull();
  });

  it('replaces an edited protocol once after a double tap', async () => {
    const protocol = buildCustomProtocol();
    const { listStoredProtocols } = await openProtocols({ records: { protocols: [protocol] } });
    await pressButton(/Approach jump/);
    await pressButton('Edit protocol');
    await typeText('Jumps', '6');

    await doubleTapButton('Save');

    expect(listStoredProtocols()).toMatchObject([{ id: protocol.id, jumpCount: 6 }]);
  });
});

describe('fields', () => {
  it('shows the box height only for a depth jump', async () => {
    await startNewProtocol();
    expect(screen.queryByLabelText('Box height')).toBeNull();

    await pressControl('radio', 'Depth');

    expect(screen.getByLabelText('Box height')).toHaveDisplayValue('30');
  });

  it('suggests the rest of the new jump type', async () => {
    await startNewProtocol();

    await pressControl('radio', 'Depth');

    expect(screen.getByLabelText('Rest between reps')).toHaveDisplayValue('15');
  });

  it('keeps a typed value while its field is hidden', async () => {
    await startNewProtocol();
    await typeText('Jumps', '8');
    await pressControl('radio', 'Duration');

    await pressControl('radio', 'Count');

    expect(screen.getByLabelText('Jumps')).toHaveDisplayValue('8');
  });

  it('hides the advanced settings of a single jump', async () => {
    await startNewProtocol();

    await typeText('Jumps', '1');

    expect(screen.queryAllByRole('switch')).toEqual([]);
  });

  it('warns when the first metric cannot be measured from standing', async () => {
    await startNewProtocol();
    await pressControl('radio', 'Duration');

    await pressButton('Increase: Rest between reps');

    expect(screen.getByRole('alert')).toHaveTextContent(/no time on the ground/);
  });
});

describe('errors', () => {
  async function submitExcessiveBestN() {
    await startNewProtocol();
    await pressControl('switch', 'Average the best jumps');
    await typeText('Jumps to average', '4');
    await pressButton('Save');
  }

  it('asks for a name', async () => {
    await startNewProtocol();
    await typeText('Protocol name', ' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the protocol a name.');
  });

  it('refuses to average more jumps than count', async () => {
    await submitExcessiveBestN();

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 3/);
  });

  it('clears that error when the jump count is raised', async () => {
    await submitExcessiveBestN();

    await pressButton('Increase: Jumps');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('clears that error when the set becomes timed', async () => {
    await submitExcessiveBestN();

    await pressControl('radio', 'Duration');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('closing', () => {
  it('asks before discarding a changed jump type', async () => {
    await openProtocols();
    await pressButton('New protocol');
    await pressControl('radio', 'Depth');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves an unchanged form at once', async () => {
    await openProtocols();
    await pressButton('New protocol');

    await pressButton('Close');

    expect(screen.getByText('7 built in · tap + to add your own')).toBeOnTheScreen();
  });
});
