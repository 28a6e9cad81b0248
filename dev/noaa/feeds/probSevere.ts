import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {createOval, createPolygon, formatTimestamp, writeCollection} from '@skyperch/dev/noaa/feeds/writing';
import {stormsAt} from '@skyperch/dev/noaa/scene/weather';
import {memoryFile, type SkyFile} from '@skyperch/dev/noaa/sky';
import {createRange} from '@skyperch/domain/numbers';
import {DAY, floorTime, MINUTE} from '@skyperch/domain/time';

const CADENCE = 2 * MINUTE;

export function writeProbSevere(time: number): string {
  const storms = stormsAt(time).filter(storm => storm.strength > 0.15);
  const features = storms.map(({id, center, motion, strength, coreRadiusKm}) => {
    const scaleByStrength = (maximum: number, exponent: number, decimals = 0): string => (maximum * strength ** exponent).toFixed(decimals);
    const probsevere = {
      PROB: scaleByStrength(98, 2),
      LINE01: `ProbSevere: ${scaleByStrength(98, 2)}%`,
      LINE02: `- MESH: ${scaleByStrength(2.4, 2, 2)} in.`,
      LINE03: '- EBShear: 50 kt; MUCAPE: 3200 J/kg',
    };
    return {
      geometry: createPolygon(createOval(center, {east: coreRadiusKm, north: 1.3 * coreRadiusKm}, 14)),
      models: {probsevere, probhail: {PROB: scaleByStrength(95, 3)}, probwind: {PROB: scaleByStrength(74, 2)}, probtor: {PROB: scaleByStrength(41, 6)}},
      properties: {
        ID: String(id),
        MESH: scaleByStrength(2.4, 2, 2),
        FLASH_RATE: scaleByStrength(80, 2),
        MUCAPE: '3200',
        EBSHEAR: '50',
        MOTION_EAST: (motion.east / 3.6).toFixed(1),
        MOTION_SOUTH: (-motion.north / 3.6).toFixed(1),
      },
    };
  });
  return writeCollection(features, {product: 'ProbSevere 3.0', validTime: `${formatTimestamp(time, 0, 8)}_${formatTimestamp(time, 8)} UTC`});
}

function getProbSevereAddress(time: number): string {
  return `${FEED_ADDRESSES.probSevere}${formatTimestamp(time, 0, 8)}/MRMS_PROBSEVERE_${formatTimestamp(time, 0, 8)}_${formatTimestamp(time, 8)}.json`;
}

export function createProbSevereFiles(now: number, prefix: string): SkyFile[] {
  const times = createRange(floorTime(now - 3 * DAY, CADENCE), now - MINUTE, CADENCE).filter(time => getProbSevereAddress(time).startsWith(prefix));
  return times.map(time => memoryFile(getProbSevereAddress(time), writeProbSevere(time), time + MINUTE));
}
