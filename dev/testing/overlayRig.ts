import {combineSkies, memorySky, type MemorySky, type Sky} from '@skyperch/dev/noaa/sky';
import {startNoaa, type Noaa} from '@skyperch/dev/noaa/startNoaa';
import {createTestContext, type TestContext} from '@skyperch/dev/testing/testContext';
import {overlayReplySchema, overlayTextSchema, type OverlayFeature, type OverlayReply, type TextSection} from '@skyperch/domain/overlays/overlay';
import type {Clock} from '@skyperch/domain/time';
import {createApi, type Api} from '@skyperch/server/http/api';
import {ANONYMOUS} from '@skyperch/server/http/caller';
import {createOverlays} from '@skyperch/server/overlays/createOverlays';
import {createSources} from '@skyperch/server/sources/createSources';
import {sql} from 'kysely';

export interface OverlayRig {
  api: Api;
  context: TestContext;
  noaa: Noaa;
  put: MemorySky['put'];
  /** The clock stands still at the time that it was last given. */
  setTime: (time: string | number) => void;
  /** Forgets every file and feature, and sets the time. */
  reset: (time: string | number) => Promise<void>;
  /** Runs the jobs whose names contain any of these texts, and rejects if one fails. */
  run: (...names: string[]) => Promise<void>;
  /** Takes what follows `/overlays/`, and checks the reply against the wire schema. */
  get: (path: string) => Promise<OverlayReply>;
  text: (feature: OverlayFeature) => Promise<TextSection[]>;
  close: () => Promise<void>;
}

/** The overlays on a database of their own, fetching over HTTP from a stand-in for the agencies. */
export async function startOverlayRig(background: (clock: Clock) => Sky = () => combineSkies()): Promise<OverlayRig> {
  let now = Date.now();
  let files = memorySky();
  const clock = {now: (): number => now};
  const noaa = await startNoaa({sky: combineSkies((prefix, query) => files(prefix, query), background(clock))});
  const context = await createTestContext({SOURCE_URL_TEMPLATE: noaa.urlTemplate}, clock);
  const sources = await createSources(context);
  const overlays = createOverlays(context, sources);
  const api = await createApi(context, [overlays], () => Promise.resolve(ANONYMOUS));

  const setTime: OverlayRig['setTime'] = time => void (now = new Date(time).getTime());
  const getJson = async (path: string): Promise<unknown> => {
    const response = await api.inject(`/overlays/${path}`);
    if (response.statusCode !== 200) throw new Error(`${response.statusCode} ${response.body}`);
    return response.json();
  };
  return {
    api,
    context,
    noaa,
    put: (...file) => files.put(...file),
    setTime,
    reset: async time => {
      setTime(time);
      files = memorySky();
      await sql`delete from source_features; delete from source_feeds; delete from source_zones`.execute(context.database);
    },
    run: async (...names) => {
      for (const job of overlays.jobs ?? []) if (names.some(name => job.name.includes(name))) await job.run(new AbortController().signal);
    },
    get: async path => overlayReplySchema.parse(await getJson(path)),
    text: async ({layerId, id}) => overlayTextSchema.parse(await getJson(`${layerId}/text/${id}`)).sections,
    close: async () => {
      await Promise.all([api.close(), sources.close(), noaa.close()]);
      await context.close();
    },
  };
}
