import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

it.each([
  [{ password: 'jwt' }, 'jwt'],
  [false, null],
])('maps credentials %j to token %s', async (credentials, expected) => {
  (getGenericPassword as jest.Mock).mockResolvedValue(credentials);

  expect(await tokenStorage.readToken()).toBe(expected);
});

it('stores the token for this device only, without biometric authentication', async () => {
  await tokenStorage.writeToken('jwt');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'jwt', {
    service: 'com.vitrine.app.token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the token was not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('jwt')).rejects.toThrow('setGenericPassword failed');
});
