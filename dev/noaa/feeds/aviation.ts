import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {createOval, formatTimestamp, padNumber, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import {frontAt, hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import {createRange} from '@skyperch/domain/numbers';
import {floorTime, HOUR, MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';

const REPORT_STEP = 3 * MINUTE;
const INTENSITIES = ['NEG', 'LGT', 'LGT', 'LGT-MOD', 'MOD', 'SEV'];

function createPilotReport(time: number): object {
  const getRandom = (salt: number): number => chance(time / REPORT_STEP, salt);
  const [level, intensity] = [10 * Math.round(6 + 33 * getRandom(0)), INTENSITIES[Math.floor(getRandom(1) * 5.3)]];
  const [isUrgent, hasIcing] = [intensity === 'SEV', level < 170];
  return {
    obsTime: time / SECOND,
    lat: 31 + 16 * getRandom(2),
    lon: -120 + 44 * getRandom(3),
    acType: 'B738',
    fltLvl: level,
    pirepType: isUrgent ? 'Urgent PIREP' : 'PIREP',
    tbInt1: hasIcing ? '' : intensity,
    icgInt1: hasIcing ? intensity : '',
    temp: 15 - level / 5,
    wdir: null,
    rawOb: `SIM ${isUrgent ? 'UUA' : 'UA'} /OV SIM/TM ${formatTimestamp(time, 8, 12)}/FL${padNumber(level, 3)}/TP B738/${hasIcing ? 'IC' : 'TB'} ${intensity}`,
  };
}

function createAirmets(now: number): object[] {
  const validTime = floorTime(now, 3 * HOUR);
  const {low} = frontAt(validTime);
  return [
    {hazard: 'IFR', due_to: 'CIG BLW 010 VIS BLW 3SM PCPN BR', coords: createOval(low, {east: 450, north: 300}, 8)},
    {hazard: 'ICE', severity: 'MOD', base: '080', top: '220', coords: createOval({lat: 44, lon: -77}, {east: 380, north: 220}, 7)},
    {hazard: 'TURB-HI', severity: 'MOD', base: '240', top: '390', coords: createOval({lat: 40, lon: -108}, {east: 420, north: 560}, 7)},
    {hazard: 'MT_OBSC', due_to: 'MTNS OBSC BY CLDS', coords: createOval({lat: 46, lon: -122}, {east: 140, north: 300}, 6)},
    {hazard: 'FZLVL', geom: 'LINE', level: '120', coords: createRange(-124, -72, 4).map(lon => ({lat: 39 + 3 * Math.sin(lon / 8), lon}))},
  ].map(airmet => ({geom: 'AREA', issueTime: (validTime - 2 * HOUR) / SECOND, validTime: toIsoTime(validTime), ...airmet}));
}

export function createAviationFiles(now: number): FeedFiles {
  const issued = floorTime(now, HOUR) - HOUR;
  const period = {validTimeFrom: issued / SECOND, validTimeTo: (issued + 3 * HOUR) / SECOND};
  const convective = {
    seriesId: '41C',
    alphaChar: 'C',
    hazard: 'CONVECTIVE',
    altitudeHi1: 45000,
    movementDir: 250,
    movementSpd: 20,
    rawAirSigmet: 'SIMULATED CONVECTIVE SIGMET 41C\nKS OK TX\nAREA SEV TS MOV FROM 25020KT. TOPS ABV FL450.',
  };
  const cyclone = {
    seriesId: 'ALFA 3',
    firId: 'KZWY',
    hazard: 'TC',
    qualifier: 'HALCYON',
    top: 52000,
    dir: 'NW',
    spd: '07',
    rawSigmet: 'SIMULATED SIGMET ALFA 3\nTC HALCYON. FRQ TS TOP FL520. MOV NW 7KT.',
  };
  const recordFactories: Record<string, () => object[]> = {
    pirep: () => createRange(floorTime(now - 3 * HOUR, REPORT_STEP), now, REPORT_STEP).map(createPilotReport),
    airsigmet: () => [{...period, ...convective, coords: createOval({lat: 35.3, lon: -98.2}, {east: 190, north: 520}, 6)}],
    isigmet: () => [{...period, ...cyclone, coords: createOval(hurricaneAt(issued).center, {east: 300, north: 300}, 8)}],
    gairmet: () => createAirmets(now),
  };
  return Object.fromEntries(Object.entries(recordFactories).map(([product, createRecords]) => [FEED_ADDRESSES.aviation(product), () => JSON.stringify(createRecords())]));
}
