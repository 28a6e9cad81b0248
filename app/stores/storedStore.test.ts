import {openSettingsStore} from '@skyperch/app/stores/settingsStore';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';

test('a change is there at the next launch', async () => {
  const services = createTestServices();
  (await openSettingsStore(services)).setState({units: 'metric'});

  expect((await openSettingsStore(services)).getState().units).toBe('metric');
});

test.each(['{"version":1,"state":{"uni', '{"version":1,"state":7}', '{"version":99,"state":{}}'])('unreadable text %s gives the defaults and is kept aside', async text => {
  const services = createTestServices();
  await services.device.storage.setItem('skyperch.settings', text);

  expect((await openSettingsStore(services)).getState().units).toBe('imperial');
  expect(await services.device.storage.getItem('skyperch.settings.unreadable')).toBe(text);
});

test('one bad setting does not cost the others', async () => {
  const services = createTestServices();
  await services.device.storage.setItem('skyperch.settings', '{"version":1,"state":{"units":"metric","fps":99}}');

  expect((await openSettingsStore(services)).getState()).toMatchObject({units: 'metric', fps: 6});
});
