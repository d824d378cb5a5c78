import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

it('opens on the Rosters tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Rosters');
});

it.each(['Protocols', 'History', 'Settings'])('offers Start session on the %s tab', async name => {
  await renderApp();

  await pressControl('tab', name);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(name);
  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});
