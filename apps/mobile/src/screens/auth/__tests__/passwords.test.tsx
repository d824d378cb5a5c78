import { spyOnBackButton } from '@dev/testing/backButton';
import { countRequests } from '@dev/testing/countRequests';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  pressRapidly,
  typeText,
} from '@dev/testing/interactions';
import { renderApp, TEST_ACCOUNT } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

describe('Forgot password', () => {
  async function renderEmailStep() {
    const app = await renderApp({ isSignedIn: false });
    await typeText('Email', TEST_ACCOUNT.email);
    await pressButton('Forgot password?');
    return app;
  }

  async function renderFilledCodeStep() {
    const app = await renderEmailStep();
    await pressButton('Send code');
    await typeText('Code', app.server.getResetCode(TEST_ACCOUNT.email)!);
    await typeText('New password', 'a new password');
    return app;
  }

  it('starts with the email from Sign in', async () => {
    await renderEmailStep();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('coach@example.com');
  });

  it('requests one code for a double tap', async () => {
    const { server } = await renderEmailStep();

    await doubleTapButton('Send code');

    expect(countRequests(server, '/auth/password-reset')).toBe(1);
  });

  it('signs in with the code and a new password', async () => {
    await renderFilledCodeStep();

    await pressButton('Reset password');

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });

  it('sends the code once for a double tap', async () => {
    const { server } = await renderFilledCodeStep();

    await doubleTapButton('Reset password');

    expect(countRequests(server, '/auth/password-reset/confirm')).toBe(1);
  });

  it('reports a wrong code', async () => {
    await renderFilledCodeStep();
    await typeText('Code', '000000');

    await pressButton('Reset password');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('requests one more code for a double tap on Send a new code', async () => {
    const { server } = await renderFilledCodeStep();

    await doubleTapButton('Send a new code');

    expect(countRequests(server, '/auth/password-reset')).toBe(2);
  });

  it('requests one more code if the response arrives between the two taps', async () => {
    const { server } = await renderFilledCodeStep();

    await pressRapidly('button', ['Send a new code', 'Send a new code']);

    expect(countRequests(server, '/auth/password-reset')).toBe(2);
  });

  it('explains why a new code could not be requested', async () => {
    const { server } = await renderFilledCodeStep();
    server.setFailure('rate_limited');

    await pressButton('Send a new code');

    expect(screen.getByText('Too many attempts. Try again in 1 minute.')).toBeOnTheScreen();
  });

  it('goes back to the email for a correction', async () => {
    await renderFilledCodeStep();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  it('goes back to the email on Android’s back button', async () => {
    const pressBackButton = spyOnBackButton();
    await renderFilledCodeStep();

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });
});

describe('Change password', () => {
  async function renderFilledForm(currentPassword = TEST_ACCOUNT.password) {
    const app = await renderApp();
    await pressControl('tab', 'Settings');
    await pressButton('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', 'a new password');
    return app;
  }

  it('returns to Settings with a confirmation', async () => {
    await renderFilledForm();

    await pressButton('Save password');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('sends both passwords once for a double tap', async () => {
    const { server } = await renderFilledForm();

    await doubleTapButton('Save password');

    expect(server.listRequests().filter(request => request.path !== '/sync')).toEqual([
      {
        path: '/account/password',
        body: { currentPassword: 'correct horse', newPassword: 'a new password' },
      },
    ]);
  });

  it('reports a wrong current password', async () => {
    await renderFilledForm('wrong');

    await pressButton('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent('That password isn’t right.');
  });

  it('asks before discarding what was typed', async () => {
    await renderFilledForm();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
