import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, sampleUser } from './phoneApp.js';

const APPLE_PROOF = { identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' };
const BUTTONS = { apple: AppleButton, google: GoogleSigninButton };
const PROVIDERS = Platform.OS === 'ios' ? ['apple', 'google'] : ['google'];

// The vendors draw their own buttons natively, so there is no text to find them by.
const shown = () => Object.keys(BUTTONS).filter((name) => screen.UNSAFE_queryByType(BUTTONS[name]));
async function tap(provider) {
  const button = await waitFor(() => screen.UNSAFE_getByType(BUTTONS[provider]));
  await act(async () => fireEvent.press(button));
}

let sheets;
beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-id';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-id';
  const performRequest = jest.fn(async () => ({ ...APPLE_PROOF, email: 'sample@example.com' }));
  appleAuth.native = Platform.OS === 'ios' ? { isSupported: true, performRequest } : undefined;
  sheets = { apple: performRequest, google: jest.spyOn(GoogleSignin, 'signIn') };
});

function welcome(enabled = { apple: true, google: true }) {
  const answer = jest.fn(() => ({ token: 'token', user: sampleUser({ role: null }) }));
  const routes = {
    'GET /v1/auth/providers': () => enabled,
    'POST /v1/auth/apple': answer,
    'POST /v1/auth/google': answer,
  };
  return launch({ routes }).then(() => answer);
}

test.each(PROVIDERS)('%s signs in, and the server is sent proof and no name', async (provider) => {
  const answer = await welcome();
  await tap(provider);
  await screen.findAllByRole('radio');
  const proof = provider === 'apple' ? APPLE_PROOF : { identityToken: 'mockIdToken' };
  expect(answer.mock.calls).toEqual([[proof]]);
});

test.each(PROVIDERS)('cancelling %s is quiet, and a failure says what to do', async (provider) => {
  const answer = await welcome();
  if (provider === 'apple') sheets.apple.mockRejectedValueOnce({ code: '1001' });
  else sheets.google.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await tap(provider);
  expect(screen.queryByText(/did not work/)).toBeNull();

  sheets[provider].mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  await tap(provider);
  await screen.findByText(/did not work. Try again, or use your e-mail address/);
  expect(answer).not.toHaveBeenCalled();

  answer.mockReturnValueOnce({ error: { code: 'invalid_identity', message: 'Not confirmed.' } });
  await tap(provider);
  await screen.findByText('Not confirmed.');
  expect(shown()).toEqual(PROVIDERS);
});

test('a button appears only when both the server and the build have its keys', async () => {
  await welcome({ apple: false, google: true });
  await waitFor(() => expect(shown()).toEqual(['google']));
  screen.unmount();

  delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  await welcome({ apple: false, google: true });
  await screen.findByText(/Sign-in with Google is not available here/);
  expect(shown()).toEqual([]);
});
