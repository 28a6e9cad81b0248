import {PROJECT_ROOT} from '@skyperch/dev/commands/expo';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {execa} from 'execa';
import {createInterface} from 'node:readline';

const ANNOUNCEMENT = 'Skyperch API: ';

export interface SpawnedServer {
  url: string;
  stop: () => Promise<void>;
}

/** Runs `npm run dev:server` in a process and on a database of its own. */
export async function spawnDevServer(flags: string[], environment: Record<string, string> = {}): Promise<SpawnedServer> {
  const database = await createScratchDatabase();
  const env = {PORT: '0', LOG_LEVEL: 'error', DATABASE_URL: database.url, ...environment};
  const server = execa('node', ['--import', 'tsx', 'dev/commands/dev.ts', ...flags], {cwd: PROJECT_ROOT, env, stdout: ['pipe', 'inherit'], stderr: 'inherit', reject: false});
  const stop = async (): Promise<void> => {
    server.kill();
    await server;
    await database.drop();
  };

  const url = await new Promise<string | undefined>(resolve => {
    createInterface(server.stdout)
      .on('line', line => line.startsWith(ANNOUNCEMENT) && resolve(line.slice(ANNOUNCEMENT.length)))
      .on('close', () => resolve(undefined));
  });
  if (url) return {url, stop};
  await stop();
  throw new Error('The dev server ended before it served.');
}
