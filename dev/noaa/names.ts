import type {Satellite, Sector} from '@skyperch/domain/satellites';
import {DAY, toIsoTime} from '@skyperch/domain/time';

export const GOES_HOSTS: Record<Satellite, string> = {east: 'noaa-goes19.s3.amazonaws.com', west: 'noaa-goes18.s3.amazonaws.com'};
const MRMS_HOST = 'noaa-mrms-pds.s3.amazonaws.com';

export const ALL_CHANNELS = Array.from({length: 16}, (_, index) => index + 1);

const GOES_NAME = /^OR_((?:ABI|GLM)-L(?:1b|2)-[A-Za-z0-9]+?)([12])?(?:-M\d(?:C(\d\d))?)?_G(1[6-9])_s(\d{14})_e(\d{14})_c(\d{14})\.nc$/;
const IMAGE_PRODUCT = /^ABI-(?:L1b-Rad|L2-M?CMIP)([FCM])$/;
const MRMS_NAME = /^MRMS_(.+)_(\d{8})-(\d{6})\.grib2\.gz$/;
const PROBSEVERE_NAME = /^MRMS_PROBSEVERE_(\d{8})_(\d{6})\.json$/;

export interface NamedImage {
  satellite: Satellite;
  sector: Sector;
  start: number;
  channels: number[];
}

export interface NoaaName {
  /** Where NOAA keeps a file of this name. */
  address: string;
  /** The latest time in the name. */
  time: number;
  image?: NamedImage;
}

/** Undefined unless the whole name is that of an ABI, GLM, MRMS or ProbSevere file. */
export function readNoaaName(name: string): NoaaName | undefined {
  return readGoesName(name) ?? readMrmsName(name) ?? readProbSevereName(name);
}

export function noaaAddress(name: string): string {
  const address = readNoaaName(name)?.address;
  if (!address) throw new Error(`${name} is not the name of an ABI, GLM, MRMS or ProbSevere file.`);
  return address;
}

/** Year, day of the year, time of day and tenths of a second, as GOES names have them. */
export function goesStamp(instant: number): string {
  const iso = toIsoTime(instant);
  const year = iso.slice(0, 4);
  const dayOfYear = Math.floor((instant - Date.parse(year)) / DAY) + 1;
  return year + String(dayOfYear).padStart(3, '0') + iso.slice(11, 21).replace(/\D/g, '');
}

/** The folder of one product's files for an hour, with its closing slash. */
export function goesFolder(satellite: Satellite, product: string, instant: number): string {
  return `${GOES_HOSTS[satellite]}/${product}/${goesStamp(instant).replace(/(....)(...)(..).*/, '$1/$2/$3/')}`;
}

function readGoesName(name: string): NoaaName | undefined {
  const match = GOES_NAME.exec(name);
  if (!match) return undefined;
  const [, product, mesoNumber = '', channel, spacecraft, ...stamps] = match;
  const satellite = ['16', '19'].includes(spacecraft) ? 'east' : 'west';
  const times = stamps.map(readGoesStamp);
  const sectorLetter = IMAGE_PRODUCT.exec(product)?.[1];
  return {
    address: goesFolder(satellite, product, times[0]) + name,
    time: Math.max(...times),
    image: sectorLetter ? {satellite, sector: (sectorLetter + mesoNumber) as Sector, start: times[0], channels: channel ? [Number(channel)] : ALL_CHANNELS} : undefined,
  };
}

function readMrmsName(name: string): NoaaName | undefined {
  const [, product, day, timeOfDay] = MRMS_NAME.exec(name) ?? [];
  return product ? {address: `${MRMS_HOST}/CONUS/${product}/${day}/${name}`, time: readMrmsStamp(day + timeOfDay)} : undefined;
}

function readProbSevereName(name: string): NoaaName | undefined {
  const [, day, timeOfDay] = PROBSEVERE_NAME.exec(name) ?? [];
  return day ? {address: `${MRMS_HOST}/ProbSevere/${day}/${name}`, time: readMrmsStamp(day + timeOfDay)} : undefined;
}

function readGoesStamp(stamp: string): number {
  const digits = (from: number, to?: number): number => Number(stamp.slice(from, to));
  return Date.UTC(digits(0, 4), 0, digits(4, 7), digits(7, 9), digits(9, 11), 0, digits(11) * 100);
}

function readMrmsStamp(stamp: string): number {
  return Date.parse(stamp.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z'));
}
