import {
  advanceTime,
  doubleTapButton,
  pressButton,
  runAction,
  typeText,
  waitForUpdates,
} from '@dev/testing/interactions';
import { renderApp, TEST_ACCOUNT } from '@dev/testing/renderApp';
import { countRequests } from '@dev/testing/countRequests';
import { fireEvent, screen } from '@testing-library/react-native';

const NEW_ACCOUNT = { email: 'new@example.com', password: 'long enough' };

async function typeCredentials({ email, password }: typeof TEST_ACCOUNT) {
  await typeText('Email', email);
  await typeText('Password', password);
}

describe('Sign in', () => {
  async function renderFilledForm(credentials = TEST_ACCOUNT) {
    const app = await renderApp({ isSignedIn: false });
    await typeCredentials(credentials);
    return app;
  }

  it('opens Home, ignoring case and spaces around the email', async () => {
    await renderFilledForm({ ...TEST_ACCOUNT, email: ' Coach@Example.com ' });

    await pressButton('Sign in');

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });

  it('submits from the keyboard', async () => {
    await renderFilledForm();

    await runAction(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });

  it('asks for each empty field', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    await renderFilledForm({ ...TEST_ACCOUNT, password: 'wrong' });

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
  });

  it.each([
    ['unreachable', 'Couldn’t reach Airmark. Check your connection and try again.'],
    ['rate_limited', 'Too many attempts. Try again in 1 minute.'],
    ['unavailable', 'Airmark is having trouble right now. Try again in a few minutes.'],
  ] as const)('explains the failure %s', async (failure, expectedText) => {
    const { server } = await renderFilledForm();
    server.setFailure(failure);

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('explains that the phone is offline', async () => {
    const { server, services } = await renderFilledForm();
    server.setFailure('unreachable');
    services.connectivity.setOnline(false);

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  it('explains that storage is full', async () => {
    const { services } = await renderFilledForm();
    services.storage.failWrites();

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up space/);
  });

  it('can be submitted again after a timeout', async () => {
    const { server } = await renderFilledForm();
    server.setDelayMs(60_000);
    await pressButton('Sign in');
    await advanceTime(10_000);
    server.setDelayMs(0);

    await pressButton('Sign in');

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });

  it('shows that it is waiting for the server', async () => {
    const { server } = await renderFilledForm();
    server.setDelayMs(5000);

    await pressButton('Sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderFilledForm();

    await doubleTapButton('Sign in');

    expect(countRequests(server, '/auth/login')).toBe(1);
  });

  it('marks its fields for password managers', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByLabelText('Email')).toHaveProp('textContentType', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  it('explains a sign-out by the server', async () => {
    await renderApp({ configure: ({ server }) => server.endAuthSessions() });
    await waitForUpdates();

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });

  it('says that the account was deleted on another phone', async () => {
    await renderApp({ configure: ({ server }) => server.deleteAccount(TEST_ACCOUNT.email) });
    await waitForUpdates();

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('fills in the email after a sign-out by the server', async () => {
    await renderApp({ configure: ({ server }) => server.endAuthSessions() });
    await waitForUpdates();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('coach@example.com');
  });

  it('is skipped at the next launch, even without a server', async () => {
    const { server, relaunch } = await renderFilledForm();
    await pressButton('Sign in');
    server.setFailure('unreachable');

    await relaunch();

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });
});

describe('Sign up', () => {
  async function renderFilledForm(credentials = NEW_ACCOUNT) {
    const app = await renderApp({ isSignedIn: false });
    await pressButton('Create an account');
    await typeCredentials(credentials);
    return app;
  }

  it('opens Home', async () => {
    await renderFilledForm();

    await pressButton('Create account');

    expect(screen.getByRole('tab', { name: 'Rosters' })).toBeSelected();
  });

  it('refuses a short password', async () => {
    await renderFilledForm({ ...NEW_ACCOUNT, password: 'short' });

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('reports an email that has an account', async () => {
    await renderFilledForm(TEST_ACCOUNT);

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/already has an account/);
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderFilledForm();

    await doubleTapButton('Create account');

    expect(countRequests(server, '/auth/signup')).toBe(1);
  });
});
