import {ApiError} from '@skyperch/domain/errors';
import {bboxTextSchema} from '@skyperch/domain/geo/coordinates';
import type {ServedLayer} from '@skyperch/domain/layers/layer';
import {commaListSchema, numberTextSchema} from '@skyperch/domain/numbers';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {instantSchema} from '@skyperch/domain/time';
import {flagParameter, idParameter, satelliteParameter} from '@skyperch/server/imagery/queries';
import {HISTORY_SPAN} from '@skyperch/server/overlays/history/features';
import type {OverlayRequest} from '@skyperch/server/overlays/provider';
import {z} from 'zod';

export const overlayQuerySchema = z
  .object({
    bbox: bboxTextSchema,
    time: instantSchema,
    from: instantSchema,
    times: commaListSchema.pipe(z.array(instantSchema).max(TIER_LIMITS.pro.frames)),
    live: flagParameter,
    retry: flagParameter,
    parallax: flagParameter,
    packed: flagParameter,
    variable: idParameter,
    level: numberTextSchema,
    sat: satelliteParameter,
    view: idParameter,
  })
  .partial();
type OverlayQuery = z.infer<typeof overlayQuerySchema>;

export function chooseVariable({name, variables}: ServedLayer, query: Pick<OverlayQuery, 'variable' | 'level'>): Pick<OverlayRequest, 'variable' | 'level'> {
  if (!variables) return {};
  const variable = query.variable ? variables.find(({id}) => id === query.variable) : variables[0];
  if (!variable) throw new ApiError('invalid_request', `variable: ${name} has ${variables.map(({id}) => id).join(', ')}`);
  if (!variable.levels) return {variable: variable.id};

  const level = query.level ?? variable.defaultLevel ?? variable.levels[0];
  if (!variable.levels.includes(level)) throw new ApiError('invalid_request', `level: ${variable.name} comes at ${variable.levels.join(', ')} hPa`);
  return {variable: variable.id, level};
}

export function chooseInstants({time, times = [], from, live}: OverlayQuery, now: number): Pick<OverlayRequest, 'instants' | 'time' | 'from'> {
  const asked = new Set(time === undefined ? times : [...times, time]);
  if (live || asked.size === 0) asked.add(now);
  const instants = [...asked].filter(instant => instant >= now - HISTORY_SPAN).sort((a, b) => a - b);
  const last = instants.at(-1);
  if (last === undefined) throw new ApiError('not_found', `Overlays are kept for ${TIER_LIMITS.pro.archiveHours} hours.`);
  if (from !== undefined && from > last) throw new ApiError('invalid_request', 'from: must not be later than time');
  return {instants, time: last, from: from === undefined ? undefined : Math.max(from, now - HISTORY_SPAN)};
}
