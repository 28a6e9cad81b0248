import {createApp} from '@skyperch/app/App';
import {createApiClient} from '@skyperch/app/network/apiClient';
import {createDevice} from '@skyperch/app/platform/device';
import {createRuntime, type Runtime} from '@skyperch/app/runtime';
import {createLog} from '@skyperch/app/utils/log';
import {createMemoryBilling} from '@skyperch/dev-app/accounts/memoryBilling';
import {signInToTestAccount, TestLogins} from '@skyperch/dev-app/accounts/TestLogins';
import {findDevApiUrl, loadDevSetup} from '@skyperch/dev-app/devSetup';
import {clockStartingAt} from '@skyperch/dev/clock';
import {registerRootComponent} from 'expo';

const DATA_BADGES = {simulated: 'Simulated data', recorded: 'Replay', live: undefined};

async function openDevRuntime(): Promise<Runtime> {
  const apiUrl = findDevApiUrl();
  const device = createDevice();
  const setup = await loadDevSetup(apiUrl, device.storage);
  const services = {apiUrl, device, clock: clockStartingAt(Date.now() + setup.clockOffset), log: createLog('warn'), dataBadge: DATA_BADGES[setup.sky]};
  const runtime = await createRuntime({...services, createBilling: createMemoryBilling(createApiClient(services), services.clock), SignInFooter: TestLogins});
  if (setup.isReplay) await signInToTestAccount(runtime, 'pro');
  if (setup.opening) runtime.viewer.restore({...runtime.viewer.choices.getState(), ...setup.opening, fitted: true});
  return runtime;
}

registerRootComponent(createApp(openDevRuntime));
