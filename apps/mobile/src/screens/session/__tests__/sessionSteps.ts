import { buildSquad } from '@dev/builders/buildSquad';
import { parseMatEvents } from '@dev/builders/parseMatEvents';
import type { SeedRecords } from '@dev/builders/seedRecords';
import { pressButton, pressControl, runAction } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

export const THREE_JUMPS = 'T0 L500 T8000 L8520 T16000 L16510';

export async function renderLiveSession(records: SeedRecords = buildSquad()) {
  const app = await renderApp({ records });
  await pressButton('Start session');
  await pressButton(/^Start with/);
  return {
    ...app,
    sendEvents: (text: string) =>
      runAction(() => app.services.mat.emitEvents(parseMatEvents(text))),
  };
}

export async function switchProtocol(name: RegExp) {
  await pressButton(/^Protocol: /);
  await pressControl('radio', name);
}

export function listJumpRows() {
  return screen.queryAllByLabelText(/^Jump \d+:/);
}

export async function deleteJump(index: number) {
  const row = screen.getByLabelText(new RegExp(`^Jump ${index}:`));
  await runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}
