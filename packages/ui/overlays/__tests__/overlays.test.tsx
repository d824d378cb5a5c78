import { act, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { UiLabels } from '../../provider/UiLabels';
import { UiProvider } from '../../provider/UiProvider';
import { Dialog } from '../Dialog';
import { Sheet } from '../Sheet';
import { SheetHost } from '../SheetHost';

// Jest sends no layout events, so the real sheet stays in its state before the first layout.
jest.unmock('@gorhom/bottom-sheet');

const LABELS = { cancel: 'Cancel', close: 'Close' } as UiLabels;

function Providers({ children }: PropsWithChildren) {
  return (
    <UiProvider labels={LABELS}>
      <SheetHost>{children}</SheetHost>
    </UiProvider>
  );
}

async function openOverlay(overlay: ReactElement) {
  render(overlay, { wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function closeOverlay() {
  screen.rerender(<></>);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  beforeEach(() => {
    // The library warns that its scroll view has no native node.
    jest.spyOn(console, 'warn').mockImplementation();
  });

  it('is removed when it closes before its first layout', async () => {
    await openOverlay(<Sheet title="New roster" onClose={jest.fn()} />);
    expect(screen.getByText('New roster')).toBeOnTheScreen();

    await closeOverlay();

    expect(screen.queryByText('New roster')).toBeNull();
  });

  it('dismisses the keyboard when it closes', async () => {
    await openOverlay(<Sheet title="New roster" onClose={jest.fn()} />);
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await closeOverlay();

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});

describe('Dialog', () => {
  it('dismisses the keyboard when it opens', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await openOverlay(<Dialog title="Discard changes?" onCancel={jest.fn()} />);

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});
