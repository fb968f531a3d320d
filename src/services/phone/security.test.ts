import {getGenericPassword} from 'react-native-keychain';
import {createPhoneKeychain} from './security';

jest.mock('react-native-biometrics', () => class {});
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  getGenericPassword: jest.fn(async () => false),
}));

async function getSentPrompt(prompt) {
  await createPhoneKeychain('service').readSecret(prompt);
  return getGenericPassword.mock.lastCall[0].authenticationPrompt;
}

test('an empty prompt, which Android rejects, is not sent to the keychain', async () => {
  expect(await getSentPrompt({title: '', cancel: ''})).toBeUndefined();
});

test('a prompt with texts is sent to the keychain', async () => {
  const prompt = {title: 'Unlock', cancel: 'Cancel'};
  expect(await getSentPrompt(prompt)).toEqual(prompt);
});
