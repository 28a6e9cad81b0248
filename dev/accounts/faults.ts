import {SECOND} from '@skyperch/domain/time';
import {sessionRevoked} from '@skyperch/server/accounts/sessions';
import type {Api} from '@skyperch/server/http/api';
import {Socket} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {z} from 'zod';

const faultSchema = z.object({
  mode: z.enum(['none', 'slow', 'offline', 'revoked']),
  delay: z
    .int()
    .min(0)
    .default(3 * SECOND),
});

/** Makes the whole API, but for `/dev`, slow, unreachable, or sure that every sign-in was revoked. */
export function addFaults(api: Api): void {
  let fault = faultSchema.parse({mode: 'none'});

  api.post('/dev/faults', {schema: {body: faultSchema}}, ({body}) => (fault = body));

  api.addHook('onRequest', async (request, reply) => {
    // The `/dev` routes call the real ones in process, with no socket.
    if (request.url.startsWith('/dev/') || !(request.socket instanceof Socket)) return;
    if (fault.mode === 'slow') await setTimeout(fault.delay);
    if (fault.mode === 'offline') reply.hijack().raw.destroy();
    if (fault.mode === 'revoked' && (request.headers.authorization || request.url === '/auth/refresh')) throw sessionRevoked();
  });
}
