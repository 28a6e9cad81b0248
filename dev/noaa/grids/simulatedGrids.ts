import {getGlmAddress, GLM_CADENCE} from '@skyperch/dev/noaa/grids/glmFile';
import {getMrmsAddress} from '@skyperch/dev/noaa/grids/mrmsFile';
import {getRapAddress, RAP_FILE_SIZE, writeRapIndex} from '@skyperch/dev/noaa/grids/rapFile';
import type {WriteTask} from '@skyperch/dev/noaa/grids/worker';
import {GOES_HOSTS} from '@skyperch/dev/noaa/names';
import {memoryFile, type Sky, type SkyFile} from '@skyperch/dev/noaa/sky';
import {createRange} from '@skyperch/domain/numbers';
import {HOUR, MINUTE, SECOND, type Clock} from '@skyperch/domain/time';
import {createThreadPool} from '@skyperch/server/threads/threadPool';
import {LRUCache} from 'lru-cache';

const CACHE_BYTES = 96e6;
// A listing states a size before the file exists, so files are padded with zeros, which gzip and HDF5 ignore.
const MRMS_FILE_SIZE = 256 * 1024;
const GLM_FILE_SIZE = 32 * 1024;
const MRMS_CADENCE = 2 * MINUTE;
const MRMS_LATENCY = 90 * SECOND;
const RAP_LATENCY = 50 * MINUTE;
const FORECAST_HOURS = [0, 1, 2, 3];

// Each pattern matches both a file's address and the listing prefix of its hour.
const MRMS_HOUR = /\/CONUS\/([^/]+)\/\d{8}\/MRMS_\1_(\d{4})(\d\d)(\d\d)-(\d\d)/;
const GLM_HOUR = /\/GLM-L2-LCFA\/(\d{4})\/(\d{3})\/(\d\d)\//;
const RAP_HOUR = /\/rap\.(\d{4})(\d\d)(\d\d)\/rap\.t(\d\d)z/;

/** MRMS, GLM and RAP files of the simulated weather, each written on first read. A `detail` below 1 coarsens the radar grid. */
export function createSimulatedGrids(clock: Clock, detail: number = 1): {sky: Sky; close: () => Promise<void>} {
  const radarStep = detail < 1 ? 0.05 : 0.02;
  const pool = createThreadPool<WriteTask, Uint8Array>(new URL('worker.ts', import.meta.url), {maxThreads: 1});
  const cache = new LRUCache<string, Uint8Array, {task: WriteTask}>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_address, _stale, {context: {task}}) => pool.run(task),
  });

  function createLazyFile(address: string, size: number, modified: number, task: WriteTask): SkyFile {
    const read: SkyFile['read'] = async (start, end) => Buffer.concat([(await cache.forceFetch(address, {context: {task}})).subarray(start, end)], end - start);
    return {address, size, modified, etag: `"${modified}-${size}"`, read};
  }

  function listMrmsFiles(prefix: string): SkyFile[] {
    const match = MRMS_HOUR.exec(prefix);
    if (!match) return [];
    const [, product, year, month, day, hour] = match;
    const hourStart = Date.parse(`${year}-${month}-${day}T${hour}:00Z`);
    return createRange(hourStart, hourStart + HOUR - MRMS_CADENCE, MRMS_CADENCE).map(time =>
      createLazyFile(getMrmsAddress({product, time}), MRMS_FILE_SIZE, time + MRMS_LATENCY, {name: 'writeSimulatedMrms', input: {product, time, step: radarStep}}),
    );
  }

  function listGlmFiles(prefix: string): SkyFile[] {
    const match = GLM_HOUR.exec(prefix);
    if (!match) return [];
    const [year, dayOfYear, hour] = match.slice(1).map(Number);
    const hourStart = Date.UTC(year, 0, dayOfYear, hour);
    const satellite = prefix.startsWith(GOES_HOSTS.east) ? 'east' : 'west';
    return createRange(hourStart, hourStart + HOUR - GLM_CADENCE, GLM_CADENCE).map(start =>
      createLazyFile(getGlmAddress({satellite, start}), GLM_FILE_SIZE, start + GLM_CADENCE, {name: 'writeSimulatedGlm', input: {satellite, start}}),
    );
  }

  function listRapFiles(prefix: string): SkyFile[] {
    const match = RAP_HOUR.exec(prefix);
    if (!match) return [];
    const [, year, month, day, hour] = match;
    const runTime = Date.parse(`${year}-${month}-${day}T${hour}:00Z`);
    return FORECAST_HOURS.flatMap(forecastHour => {
      const forecast = {runTime, forecastHour};
      const dataFile = createLazyFile(getRapAddress(forecast), RAP_FILE_SIZE, runTime + RAP_LATENCY, {name: 'writeSimulatedRap', input: forecast});
      return [dataFile, memoryFile(`${dataFile.address}.idx`, writeRapIndex(forecast), dataFile.modified)];
    });
  }

  return {
    sky: prefix => [...listMrmsFiles(prefix), ...listGlmFiles(prefix), ...listRapFiles(prefix)].filter(file => file.modified <= clock.now()),
    close: pool.close,
  };
}
