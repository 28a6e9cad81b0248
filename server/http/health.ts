import {SECOND, toIsoTime, type Clock} from '@skyperch/domain/time';
import type {Capability} from '@skyperch/server/capability';
import type {Api} from '@skyperch/server/http/api';
import {z} from 'zod';

const sourceAgeSchema = z.object({dataTime: z.string().nullable(), ageSeconds: z.int().nullable()});
const healthSchema = z.object({time: z.string(), sources: z.record(z.string(), sourceAgeSchema)});

function describeAge(time: number | null, now: number): z.infer<typeof sourceAgeSchema> {
  return time === null ? {dataTime: null, ageSeconds: null} : {dataTime: toIsoTime(time), ageSeconds: Math.round((now - time) / SECOND)};
}

export function addHealthRoute(api: Api, clock: Clock, capabilities: Capability[]): void {
  api.get('/health', {schema: {summary: 'The age of each source', response: {200: healthSchema}}, config: {rateLimit: false}}, async () => {
    const reports = await Promise.all(capabilities.flatMap(capability => capability.sourceTimes?.() ?? []));
    const now = clock.now();
    return {time: toIsoTime(now), sources: Object.fromEntries(reports.flatMap(report => Object.entries(report)).map(([name, time]) => [name, describeAge(time, now)]))};
  });
}
