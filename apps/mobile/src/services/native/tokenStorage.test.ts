import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const items = new Map();
  getGenericPassword.mockImplementation(async ({ service }) => items.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({ service }) => items.delete(service));
  setGenericPassword.mockImplementation(async (username, password, { service }) => {
    items.set(service, { username, password });
    return { service };
  });
});

it('reads the token that it wrote', async () => {
  await tokenStorage.writeToken('token');

  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('binds the token to this device, without a biometric prompt', async () => {
  await tokenStorage.writeToken('token');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads null when the token cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await tokenStorage.readToken()).toBeNull();
});

it('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.writeToken('token')).rejects.toThrow('returned false');
});
