import {systemClock} from '@skyperch/domain/time';
import {createServer} from '@skyperch/server/createServer';
import {createLog} from '@skyperch/server/log';
import {readSettings} from '@skyperch/server/settings';

try {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await createServer({settings, clock: systemClock, log});
  await server.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  log.info({role: settings.ROLE}, 'server started');
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exit(1);
}
