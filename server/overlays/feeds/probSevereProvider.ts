import {ApiError} from '@skyperch/domain/errors';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {isInForce} from '@skyperch/domain/overlays/validity';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import {parseProbSevere, type TrackedStorm} from '@skyperch/server/overlays/feeds/probSevere';
import {HISTORY_SPAN} from '@skyperch/server/overlays/history/features';
import {tryStamp} from '@skyperch/server/overlays/parsing/dates';
import type {Parsed} from '@skyperch/server/overlays/polling/feed';
import type {OverlayProvider, OverlayRequest} from '@skyperch/server/overlays/provider';
import {touchesBox} from '@skyperch/server/overlays/shapes/shapes';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';
import type {Sources} from '@skyperch/server/sources/createSources';
import {LRUCache} from 'lru-cache';

/** Files come every two minutes, and up to four minutes late. */
const LIFETIME = 10 * MINUTE;
const MOST_STORMS = 4000;
const KEPT_STORMS = 30_000;

export const PROBSEVERE: BucketProduct = {
  name: 'probsevere',
  host: 'noaa-mrms-pds.s3.amazonaws.com',
  period: HOUR,
  filesPerPeriod: 30,
  prefixes: start => [toIsoTime(start).replace(/^(....)-(..)-(..)T(..).*/, 'ProbSevere/$1$2$3/MRMS_PROBSEVERE_$1$2$3_$4')],
  parseKey: key => {
    const time = tryStamp(/_(\d{8}_\d{6})\.json$/.exec(key)?.[1] ?? '');
    return time === undefined ? null : {time, part: 0};
  },
};

interface Scan {
  file: IndexedFile;
  validity: Pick<OverlayFeature, 'layerId' | 'validFrom' | 'validTo'>;
}

async function findScans({index}: Sources, {instants, time, from}: OverlayRequest, now: number): Promise<Scan[]> {
  const files = await index.list(PROBSEVERE, Math.min(from ?? instants[0], now) - LIFETIME, Math.min(time + LIFETIME, now));
  const wanted = from === undefined ? instants : [from, ...files.map(file => file.time).filter(start => start > from && start <= time)].slice(-TIER_LIMITS.pro.frames);
  return files
    .map((file, position) => {
      const end = Math.min(file.time + LIFETIME, files.at(position + 1)?.time ?? Infinity);
      return {file, validity: {layerId: 'probsevere', validFrom: toIsoTime(file.time), validTo: toIsoTime(end)}};
    })
    .filter(scan => wanted.some(instant => isInForce(scan.validity, instant)));
}

function toFeature({file, validity}: Scan, {geometry, properties, readout}: TrackedStorm): OverlayFeature {
  return {type: 'Feature', id: `${file.time}-${properties.stormId}`, ...validity, hasText: readout !== '', geometry, properties};
}

/** The bucket is the archive, so a file is read only when a frame needs it. */
export function probSevereProvider({clock, log}: ServerContext, sources: Sources): OverlayProvider {
  const parsed = new LRUCache<string, Parsed<TrackedStorm>, IndexedFile>({
    maxSize: KEPT_STORMS,
    sizeCalculation: ({records}) => records.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: file}) => parseProbSevere(await sources.readRange(file, 0, file.size)),
  });
  const read = (file: IndexedFile): Promise<Parsed<TrackedStorm> | undefined> =>
    parsed.fetch(`${file.url} ${file.version}`, {context: file}).catch((error: unknown) => void log.warn({err: error, url: file.url}, 'could not read a ProbSevere file'));

  return {
    answer: async request => {
      const scans = await findScans(sources, request, clock.now());
      const contents = await Promise.all(scans.map(scan => read(scan.file)));
      const good = scans.flatMap((scan, index) => (contents[index] ? [{...scan, ...contents[index]}] : []));
      const dataTime = scans.length > 0 ? good.at(-1)?.file.time : await sources.index.newestTime(PROBSEVERE);
      if (!dataTime) throw new ApiError('source_unavailable', 'Could not get ProbSevere data for this time.');

      const share = Math.floor(MOST_STORMS / good.length);
      const inView = good.map(scan => scan.records.filter(storm => !request.bbox || touchesBox(storm.geometry, request.bbox)));
      return {
        featuresJson: JSON.stringify(good.flatMap((scan, index) => inView[index].slice(0, share).map(storm => toFeature(scan, storm)))),
        dataTime,
        failed: good.length < scans.length,
        skipped: good.reduce((sum, scan) => sum + scan.skipped, 0),
        thinned: inView.some(storms => storms.length > share),
      };
    },
    text: async featureId => {
      const [time, stormId] = featureId.split('-');
      const age = clock.now() - Number(time);
      const [file] = age >= 0 && age <= HISTORY_SPAN ? await sources.index.list(PROBSEVERE, Number(time), Number(time)) : [];
      const storm = file && (await read(file))?.records.find(({properties}) => properties.stormId === stormId);
      return storm?.readout ? [{heading: 'Model inputs', text: storm.readout}] : [];
    },
  };
}
