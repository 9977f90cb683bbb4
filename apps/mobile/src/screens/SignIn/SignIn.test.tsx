import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

const email = 'dara@example.com';

function createSignInEnvironment(user = buildUser()) {
  const environment = createTestEnvironment();
  environment.api.respond('post', '/auth/request', undefined);
  environment.api.respond('post', '/auth/verify', { token: 'new-token', user });
  return environment;
}

async function submitEmail(environment, text) {
  await renderApp(environment, 'SignIn');
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  fireEvent.press(screen.getByText('Send code'));
}

async function enterCode(environment, text = '123456') {
  await renderApp(environment, 'SignInCode', { email });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

const advanceSeconds = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const waitForCodeScreenClosed = () =>
  waitFor(() => expect(screen.queryByText('Check your email')).not.toBeOnTheScreen());
const buildRateLimitFailure = seconds =>
  new FakeFailure(429, { code: 'rate_limited' }, { 'retry-after': String(seconds) });

describe('email', () => {
  it('requests a code for the trimmed address', async () => {
    const environment = createSignInEnvironment();

    await submitEmail(environment, ` ${email} `);

    await screen.findByText('Check your email');
    expect(environment.api.listRequests('post', '/auth/request')).toMatchObject([
      { body: { email } },
    ]);
  });

  it('refuses an incomplete address without a request', async () => {
    const environment = createSignInEnvironment();

    await submitEmail(environment, 'dara@example');

    expect(await screen.findByText(/^Enter a full email address/)).toBeOnTheScreen();
    expect(environment.api.listRequests('post', '/auth/request')).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const environment = createSignInEnvironment();
    environment.api.respond('post', '/auth/request', new FakeFailure(0));

    await submitEmail(environment, email);

    expect(await screen.findByText(/can’t reach Dorobar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('says when a rate limit ends', async () => {
    const environment = createSignInEnvironment();
    environment.api.respond('post', '/auth/request', buildRateLimitFailure(610));

    await submitEmail(environment, email);

    expect(await screen.findByText(/Try again in 11 minutes/)).toBeOnTheScreen();
  });
});

describe('code', () => {
  it.each(['123456', '۱۲۳۴۵۶', '١٢٣٤٥٦', 'Code: 123 456\n'])('submits %j as 123456', async text => {
    const environment = createSignInEnvironment();

    await enterCode(environment, text);

    await waitForCodeScreenClosed();
    expect(environment.api.listRequests('post', '/auth/verify')).toMatchObject([
      { body: { email, code: '123456' } },
    ]);
  });

  it('clears a refused code and shows the reason', async () => {
    const environment = createSignInEnvironment();
    const failure = new FakeFailure(401, { code: 'invalid_code', message: 'Wrong code.' });
    environment.api.respond('post', '/auth/verify', failure);

    await enterCode(environment);

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('sends the same code again after a network failure', async () => {
    const environment = createSignInEnvironment();
    environment.api.respond('post', '/auth/verify', new FakeFailure(0));
    await enterCode(environment);
    await screen.findByText(/can’t reach Dorobar/);
    environment.api.respond('post', '/auth/verify', { token: 'new-token', user: buildUser() });

    fireEvent.press(screen.getByText('Continue'));

    await waitForCodeScreenClosed();
    expect(await environment.services.tokenStorage.readToken()).toBe('new-token');
  });

  it('counts the time in the background toward the resend delay', async () => {
    await renderApp(createSignInEnvironment(), 'SignInCode', { email });

    jest.setSystemTime(Date.now() + 45_000);
    await advanceSeconds(1);

    expect(screen.getByText('Send a new code in 0:14')).toBeOnTheScreen();
  });

  it('restarts the resend countdown from Retry-After', async () => {
    const environment = createSignInEnvironment();
    environment.api.respond('post', '/auth/request', buildRateLimitFailure(725));
    await renderApp(environment, 'SignInCode', { email });
    await advanceSeconds(60);

    fireEvent.press(screen.getByText('Send a new code'));

    expect(await screen.findByText('Send a new code in 12:05')).toBeOnTheScreen();
  });
});

describe('profile set-up', () => {
  const newUser = buildUser({ acceptsRules: false });

  async function enterDisplayName() {
    const environment = createSignInEnvironment(newUser);
    environment.api.respond('patch', '/me', ({ body }) => ({ ...newUser, ...body }));
    await enterCode(environment);
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Dara');
    return environment;
  }

  it('requires accepting the rules', async () => {
    await enterDisplayName();

    fireEvent.press(screen.getByText('Get started'));

    expect(await screen.findByText('Accept the community rules to continue.')).toBeOnTheScreen();
  });

  it('saves the profile with check-in sharing off', async () => {
    const { api } = await enterDisplayName();

    fireEvent.press(screen.getByLabelText('I accept the community rules'));
    fireEvent.press(screen.getByText('Get started'));

    await waitFor(() => expect(screen.queryByText('Get started')).not.toBeOnTheScreen());
    expect(api.listRequests('patch', '/me').map(({ body }) => body)).toContainEqual(
      expect.objectContaining({ displayName: 'Dara', sharesCheckIns: false, acceptsRules: true }),
    );
  });
});
