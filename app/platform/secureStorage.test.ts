import {openAccount} from '@skyperch/app/accounts/account';
import {secureStorage} from '@skyperch/app/platform/secureStorage';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';
import type {Session} from '@skyperch/domain/accounts/signIn';
import {AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';

// Spies on the real functions, so that expo-secure-store's own key and value validation still runs.
jest.mock('expo-secure-store', () => {
  const actual = jest.requireActual('expo-secure-store');
  return {...actual, getItemAsync: jest.fn(actual.getItemAsync), setItemAsync: jest.fn(actual.setItemAsync), deleteItemAsync: jest.fn(actual.deleteItemAsync)};
});

const EXPECTED_OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK};
const SESSION: Session = {
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  user: {id: 'ann', email: 'ann@skyperch.test', createdAt: '2027-01-01T00:00:00Z', tier: 'free'},
};

test('a sign-in writes its tokens to the secure store only', async () => {
  jest.mocked(getItemAsync).mockResolvedValueOnce(null);
  const device = createTestDevice({secureStorage});
  const plainWrites = jest.spyOn(device.storage, 'setItem');

  (await openAccount(createTestServices({device}))).signIn(SESSION);

  expect(setItemAsync).toHaveBeenCalledWith('skyperch.session', expect.stringContaining('refresh-token'), EXPECTED_OPTIONS);
  await expect(jest.mocked(setItemAsync).mock.results[0].value).resolves.toBeUndefined();
  expect(JSON.stringify(plainWrites.mock.calls)).not.toContain('-token');
});

test('getItem reads from the secure store', async () => {
  jest.mocked(getItemAsync).mockResolvedValueOnce('stored value');

  expect(await secureStorage.getItem('skyperch.session')).toBe('stored value');
});

test('removeItem deletes from the secure store', async () => {
  await secureStorage.removeItem('skyperch.session');

  expect(deleteItemAsync).toHaveBeenCalledWith('skyperch.session', EXPECTED_OPTIONS);
});
