import {abiNamer, publishedAt, type Scan} from '@skyperch/dev/noaa/abi/abiName';
import {ALL_CHANNELS} from '@skyperch/dev/noaa/names';
import {scanFolder, scanGrid, scansUnder} from '@skyperch/dev/noaa/simulated/schedule';
import type {FileOrder} from '@skyperch/dev/noaa/simulated/worker';
import type {Sky, SkyFile} from '@skyperch/dev/noaa/sky';
import {SECTOR_CADENCE} from '@skyperch/domain/satellites';
import type {Clock} from '@skyperch/domain/time';
import {createThreadPool} from '@skyperch/server/threads/threadPool';
import {LRUCache} from 'lru-cache';

const THREADS = 2;
const KEPT_BYTES = 400e6;
const MAX_CACHED_SCANS = 2000;
const HEADER_BYTES = 65_536;
/** A 16-bit count, plus the compressed quality flags and the padding of edge chunks. */
const BYTES_PER_PIXEL = 2.05;

export interface SimulatedImagery {
  sky: Sky;
  close: () => Promise<void>;
}

/** ABI L1b files of the simulated weather, each written when it is first read. `detail` scales the grids: tests save time with 0.2. */
export function simulatedImagery(clock: Clock, detail: number = 1): SimulatedImagery {
  // A pool for each thread, so that all channels of a scan go to the thread that has painted its clouds.
  const pools = Array.from({length: THREADS}, () => createThreadPool<FileOrder, Uint8Array>(new URL('worker.ts', import.meta.url), {maxThreads: 1}));
  const written = new LRUCache<string, Uint8Array, FileOrder>({
    maxSize: KEPT_BYTES,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_address, _stale, {context: order}) => pools[Math.floor(order.start / SECTOR_CADENCE[order.grid.sector]) % THREADS].run(order),
  });

  const listScanFiles = (scan: Scan): SkyFile[] => {
    const folder = scanFolder(scan);
    const nameOf = abiNamer(scan, 'L1b-Rad');
    return ALL_CHANNELS.map(channel => {
      const address = folder + nameOf(channel);
      const order = {grid: scanGrid(scan, channel, detail), start: scan.start, channel};
      const size = getPaddedSize(order);
      const read: SkyFile['read'] = async (start, end) => Buffer.concat([(await written.forceFetch(address, {context: order})).subarray(start, end)], end - start);
      return {address, size, modified: publishedAt(scan), etag: `"${scan.start}-${channel}-${size}"`, read};
    });
  };

  // Every request lists at least an hour of scans, and formatting their names is most of its cost.
  const filesByScan = new LRUCache<string, SkyFile[], Scan>({max: MAX_CACHED_SCANS, memoMethod: (_key, _stale, {context: scan}) => listScanFiles(scan)});

  return {
    sky: prefix => scansUnder(prefix, clock.now()).flatMap(scan => filesByScan.memo(JSON.stringify(scan), {context: scan})),
    close: async () => void (await Promise.all(pools.map(pool => pool.close()))),
  };
}

/** A listing reports the size before the file is generated, so files are zero-padded to a size derived from `grid`. HDF5 ignores the padding. */
function getPaddedSize({grid}: FileOrder): number {
  return HEADER_BYTES + Math.ceil(grid.width * grid.height * BYTES_PER_PIXEL);
}
