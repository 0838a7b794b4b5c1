import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Purchases from 'react-native-purchases';
import { launch, press, sampleUser, signOut } from './phoneApp.js';

const RECHECK = 'POST /v1/entitlement/recheck';
const KEYS = { ios: 'appl_sample', android: 'goog_sample' };
const monthly = { product: { priceString: '£3.99', pricePerMonthString: '£3.99' } };
const annual = { product: { priceString: '£29.99', pricePerMonthString: '£2.50' } };

/** What the store holds, whom the SDK acts for, and how the server behaves. */
let world;
const info = () => ({
  entitlements: { active: world.subscribed ? { premium: {} } : {} },
  managementURL: world.subscribed ? 'https://store.example/subscriptions' : null,
});
const sdk = (name, work) => jest.spyOn(Purchases, name).mockReset().mockImplementation(work);
const subscribe = () => Object.assign(world, { subscribed: true }) && info();
const refuse = (code) => sdk('purchasePackage', () => Promise.reject({ code }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY = KEYS.ios;
  process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY = KEYS.android;
  world = { ...world, subscribed: false, confirms: true, acceptsPurchases: true };
  sdk('configure', ({ apiKey, appUserID }) => Object.assign(world, { apiKey, appUserID }));
  sdk('getAppUserID', async () => world.appUserID);
  sdk('isAnonymous', async () => world.appUserID === null);
  sdk('logIn', async (appUserID) => Object.assign(world, { appUserID }));
  sdk('logOut', async () => Object.assign(world, { appUserID: null }));
  sdk('getCustomerInfo', async () => info());
  sdk('getOfferings', async () => ({ current: { monthly, annual } }));
  sdk('purchasePackage', async () => ({ customerInfo: subscribe() }));
  sdk('restorePurchases', async () => info());
});

async function openPaywall() {
  const user = sampleUser({ role: 'supporter' });
  let storeActive = false;
  function recheck({ afterPurchase }) {
    if (afterPurchase && world.confirms) storeActive = world.subscribed;
    const { acceptsPurchases } = world;
    return { storeActive, manualGrant: false, manualGrantUntil: null, acceptsPurchases };
  }
  const app = await launch({ user, routes: { [RECHECK]: recheck } });
  await press('Settings');
  await press(/Premium/);
  return { ...app, user };
}

test('buying the chosen plan, even with a double tap, charges once and unlocks premium', async () => {
  const { user } = await openPaywall();
  expect(await screen.findByRole('radio', { name: /£29.99 a year/ })).toBeChecked();
  await press(/£3.99 a month/, 'radio');
  const store = Platform.OS === 'ios' ? 'Apple Account' : 'Google Play account';
  expect(screen.getByText(/£3.99 a month is charged/)).toHaveTextContent(
    new RegExp(`${store}.*renews automatically each month.*cancel at any time`),
  );

  const button = screen.getByRole('button', { name: 'Subscribe for £3.99 a month' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await screen.findByRole('link', { name: 'Manage subscription' });
  expect(Purchases.purchasePackage.mock.calls).toEqual([[monthly]]);
  expect(world).toMatchObject({ apiKey: KEYS[Platform.OS], appUserID: user.id });
});

test('a cancelled, pending or failed purchase changes nothing, and says what to do', async () => {
  const { sent } = await openPaywall();
  refuse('1');
  await press(/Subscribe/);
  expect(Purchases.purchasePackage).toHaveBeenCalledWith(annual);
  expect(screen.queryByText(/could not|waiting/)).toBeNull();
  for (const [code, message] of [
    ['20', /waiting for approval/],
    ['6', /already has this subscription/],
    ['10', /store could not be reached/],
    ['2', /store could not finish/],
  ]) {
    refuse(code);
    await press(/Subscribe/);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(sent(RECHECK)).not.toContainEqual({ afterPurchase: true });
});

test('a purchase that the server has not confirmed unlocks nothing and is not offered again', async () => {
  world.confirms = false;
  const { resume } = await openPaywall();
  await press(/Subscribe/);
  await screen.findByText(/no need to buy again/);
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  world.confirms = true;
  await resume();
  await screen.findByRole('heading', { name: 'You have Premium' });
});

test('plans can be retried, restoring says what it found, and sign-out leaves no customer', async () => {
  Purchases.getOfferings.mockRejectedValueOnce({ code: '10' });
  await openPaywall();
  await press('Try again');
  await screen.findByRole('button', { name: /Subscribe/ });
  await press('Restore purchases');
  await screen.findByText(/No active subscription/);
  sdk('restorePurchases', async () => subscribe());
  await press('Restore purchases');
  await press('Continue');

  await signOut();
  await waitFor(() => expect(world.appUserID).toBeNull());
});

test.each([
  ['build', /has no store billing/],
  ['server', /does not sell subscriptions/],
])('with no key in the %s, nothing is sold and the SDK is left alone', async (where, reason) => {
  if (where === 'server') world.acceptsPurchases = false;
  else delete process.env[`EXPO_PUBLIC_REVENUECAT_${Platform.OS.toUpperCase()}_KEY`];
  await openPaywall();
  await screen.findByText(reason);
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  expect(Purchases.getAppUserID).not.toHaveBeenCalled();
});
