import { buildSquad } from '@dev/builders/buildSquad';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  runAction,
  typeText,
} from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

async function renderSetup(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ records: buildSquad(), ...options });
  await pressButton('Start session');
  return app;
}

it('leaves an unselected athlete out of the queue', async () => {
  await renderSetup();

  await pressControl('checkbox', /Maya Okafor/);
  await pressButton('Start with 2 athletes');

  expect(screen.getByText('#2 · Athlete 1 of 2')).toBeOnTheScreen();
});

it('reorders an athlete through an accessibility action', async () => {
  await renderSetup();
  const row = screen.getByRole('checkbox', { name: /Tess Whitford/ });

  await runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'first' } }),
  );
  await pressButton('Start with 3 athletes');

  expect(screen.getByRole('heading', { name: 'Tess Whitford' })).toBeOnTheScreen();
});

it('hides the plan during a search', async () => {
  await renderSetup({ records: buildSquad(30) });
  expect(screen.getByText('Countermovement ×3')).toBeOnTheScreen();

  await typeText('Search name or bib', 'petrov');

  expect(screen.queryByText('Countermovement ×3')).toBeNull();
});

it('scrolls to the search field when a search starts', async () => {
  await renderSetup({ records: buildSquad(30) });
  const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await typeText('Search name or bib', 'petrov');

  expect(scrollSpy).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

it('cannot start without a selected athlete', async () => {
  await renderSetup();

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('asks for a mat when the link is lost', async () => {
  const { services } = await renderSetup();

  await runAction(() => services.mat.dropLink());

  expect(screen.getByRole('button', { name: 'Connect a mat' })).toBeOnTheScreen();
});

it('stores a personal target typed in inches as centimetres', async () => {
  const records = buildSquad();
  const { readDatabase } = await renderSetup({ records, settings: { units: 'in' } });

  await pressButton('Personal target for Elena Petrov');
  await typeText('Target value', '12,5');
  await pressButton('Save target');
  await pressButton('Start with 3 athletes');

  const { sessions, targets } = readDatabase();
  expect(targets.listBy('sessionId', sessions.listAll()[0]!.id)).toMatchObject([
    { athleteId: records.athletes[1]!.id, metric: 'height', value: 31.75 },
  ]);
});

it('remembers the choices of the last session', async () => {
  await renderSetup();
  await pressControl('checkbox', /Maya Okafor/);
  await pressButton(/Countermovement/);
  await pressControl('radio', /Squat jump/);
  await pressButton('Start with 2 athletes');
  await pressButton('End or leave session');
  await pressButton('End session');

  await pressButton('Start session');

  expect(screen.getByText('Squat jump ×3')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Maya Okafor/ })).not.toBeChecked();
});

it('starts one session after a double tap', async () => {
  const { readDatabase } = await renderSetup();

  await doubleTapButton('Start with 3 athletes');

  expect(readDatabase().sessions.listAll()).toHaveLength(1);
});

it('stays open and says so when storage is full', async () => {
  const { services } = await renderSetup();
  services.storage.failWrites();

  await pressButton('Start with 3 athletes');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'New session' })).toBeOnTheScreen();
});

it('renders only the first rows of 600 athletes', async () => {
  await renderSetup({ records: buildSquad(600) });

  expect(screen.getAllByRole('checkbox')).toHaveLength(10);
});
