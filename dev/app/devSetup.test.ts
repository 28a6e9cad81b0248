import {findDevApiUrl} from '@skyperch/dev-app/devSetup';

jest.mock('expo-constants', () => ({expoConfig: {hostUri: '127.0.0.2:8081'}}));

test('a phone derives the API URL from the Expo host', () => {
  process.env.EXPO_PUBLIC_DEV_API_PORT = '8080';

  expect(findDevApiUrl()).toBe('http://127.0.0.2:8080');
});
