import {createApp} from '@skyperch/app/App';
import {createDevice} from '@skyperch/app/platform/device';
import {createRuntime, type Runtime} from '@skyperch/app/runtime';
import {createLog} from '@skyperch/app/utils/log';
import {findDevApiUrl, loadDevSetup} from '@skyperch/dev-app/devSetup';
import {clockStartingAt} from '@skyperch/dev/clock';
import {registerRootComponent} from 'expo';

const DATA_BADGES = {simulated: 'Simulated data', recorded: 'Replay', live: undefined};

async function openDevRuntime(): Promise<Runtime> {
  const apiUrl = findDevApiUrl();
  const device = createDevice();
  const setup = await loadDevSetup(apiUrl, device.storage);
  return createRuntime({apiUrl, device, clock: clockStartingAt(Date.now() + setup.clockOffset), log: createLog('warn'), dataBadge: DATA_BADGES[setup.sky]});
}

registerRootComponent(createApp(openDevRuntime));
