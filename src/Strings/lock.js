import { plural } from './formats.js';

const seconds = plural('second');
const minutes = plural('minute');

export const lock = {
  title: 'Locked',
  invitation: 'Enter your PIN to carry on.',
  pin: 'PIN',
  unlock: 'Unlock',
  useBiometrics: 'Use face or fingerprint',
  prompt: { promptMessage: 'Unlock', cancelLabel: 'Use PIN' },
  notRecognised: 'Your face or fingerprint was not recognised, so nothing has changed.',
  wrong: 'That is not the right PIN.',
  stillWaiting: 'Please wait before trying again.',
  /** @param {number} left In seconds. */
  wait: (left) =>
    `Too many tries. You can try again in ${left > 60 ? minutes(Math.ceil(left / 60)) : seconds(left)}. Keep the app open until then.`,
  forgot: {
    link: 'Forgot your PIN?',
    title: 'Sign in again?',
    message:
      'This signs you out and removes the PIN. You need a connection to sign back in. Your data comes back when you do, with anything not yet sent.',
    confirm: 'Sign out and remove PIN',
  },
  settings: {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    purpose: 'Ask for a PIN each time the app is opened on this device.',
    isOn: 'The lock is on. It asks for your PIN each time the app is opened on this device.',
    limits:
      '“Get help” always works without it. Anyone who can read your e-mail can still sign in as you.',
    current: 'Current PIN',
    next: 'New PIN',
    nextHint: '4 to 12 digits. Choose one that nobody close to you knows.',
    repeat: 'New PIN again',
    turnOn: 'Turn on the lock',
    change: 'Change PIN',
    changed: 'Your PIN has been changed.',
    turnOff: 'Turn off the lock',
    biometrics: 'Unlock with face or fingerprint',
    biometricsHint: 'Any face or finger that this phone knows will open the app.',
    allow: 'Allow',
  },
};
