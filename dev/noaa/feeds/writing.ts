import {movedBy, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {toIsoTime} from '@skyperch/domain/time';
import {zipSync} from 'fflate';
import type {LineString, Point, Polygon, Position} from 'geojson';

/** By address. A file is written only when it is asked for. */
export type FeedFiles = Record<string, () => string | Uint8Array>;

/** YYYYMMDDHHMMSS, or a part of it. */
export function stamp(time: number, start = 0, end = 14): string {
  return toIsoTime(time).replace(/\D/g, '').slice(start, end);
}

/** As in "Sat Aug 22 17:18:19 2026". */
export function writtenTime(time: number): string {
  return new Date(time).toUTCString().replace(/(\w+), (\d+) (\w+) (\d+) (\S+) GMT/, '$1 $3 $2 $5 $4');
}

export function padded(value: number, digits: number): string {
  return String(Math.round(value)).padStart(digits, '0');
}

/** From `first` up to and including `last`. */
export function steps(first: number, last: number, step = 1): number[] {
  return Array.from({length: Math.max(Math.floor((last - first) / step) + 1, 0)}, (_, index) => first + index * step);
}

/** A closed ring with these radii in kilometers, leaning from southwest to northeast and slightly uneven, as if drawn by hand. */
export function oval(center: LatLon, radii: Offset, corners = 72): LatLon[] {
  return steps(0, corners).map(corner => {
    const angle = (2 * Math.PI * (corner % corners)) / corners;
    const swell = 1 + 0.06 * Math.sin(3 * angle + 1);
    return movedBy(center, turned({east: radii.east * swell * Math.cos(angle), north: radii.north * swell * Math.sin(angle)}, -0.4));
  });
}

function position({lat, lon}: LatLon): Position {
  return [lon, lat];
}

export function point(place: LatLon): Point {
  return {type: 'Point', coordinates: position(place)};
}

export function line(places: LatLon[]): LineString {
  return {type: 'LineString', coordinates: places.map(position)};
}

export function polygon(ring: LatLon[]): Polygon {
  return {type: 'Polygon', coordinates: [ring.map(position)]};
}

export function collection(features: object[], members: object = {}): string {
  return JSON.stringify({type: 'FeatureCollection', ...members, features: features.map(feature => ({type: 'Feature', ...feature}))});
}

export function kmz(content: string): Uint8Array {
  const document = `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
  return zipSync({'feed.kml': Buffer.from(document)});
}
