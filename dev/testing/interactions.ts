import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

type Name = string | RegExp;

// Long enough for a sheet to open, a search to debounce and a deferred query to finish.
const SETTLE_DURATION_MS = 400;
const SETTLE_STEP_COUNT = 4;
const RAPID_TAP_INTERVAL_MS = 150;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, since React renders only when `act` returns and a render can start timers. */
export async function waitForUpdates(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_DURATION_MS / SETTLE_STEP_COUNT);
  }
}

/** Runs `action`, such as a control of a fake, and waits for the screen to update. */
export async function runAction(action: () => unknown): Promise<void> {
  act(() => void action());
  await waitForUpdates();
}

export async function pressControl(role: Role, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForUpdates();
}

export async function pressButton(name: Name): Promise<void> {
  await pressControl('button', name);
}

/** Presses twice before React can render in between. */
export async function doubleTapButton(name: Name): Promise<void> {
  const button = screen.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Presses each control with the interval of a double tap, so that React renders in between. */
export async function pressRapidly(role: Role, names: readonly Name[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(RAPID_TAP_INTERVAL_MS);
  }
  await waitForUpdates();
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForUpdates();
}

/** Confirms the open date picker with `isoDate` (YYYY-MM-DD). */
export async function pickDate(isoDate: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId('date-picker'), isoDate);
  await waitForUpdates();
}
