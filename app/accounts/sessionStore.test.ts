import {openSessionStore} from '@skyperch/app/accounts/sessionStore';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';

test('unreadable secure storage opens signed out and is not overwritten', async () => {
  const secureStorage = {getItem: jest.fn().mockRejectedValue(new Error('Could not decrypt the value')), setItem: jest.fn(), removeItem: jest.fn()};
  const store = await openSessionStore(createTestServices({device: createTestDevice({secureStorage})}));
  expect(store.getState().session).toBeNull();
  expect(secureStorage.setItem).not.toHaveBeenCalled();
});
