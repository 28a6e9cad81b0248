import {movedBy, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {toIsoTime} from '@skyperch/domain/time';
import {zipSync} from 'fflate';
import type {LineString, Point, Polygon, Position} from 'geojson';

/** By address. A file is written only when it is asked for. */
export type FeedFiles = Record<string, () => string | Uint8Array>;

/** YYYYMMDDHHMMSS, or a part of it. */
export function formatTimestamp(time: number, start = 0, end = 14): string {
  return toIsoTime(time).replace(/\D/g, '').slice(start, end);
}

/** As in "Sat Aug 22 17:18:19 2026". */
export function formatAscTime(time: number): string {
  return new Date(time).toUTCString().replace(/(\w+), (\d+) (\w+) (\d+) (\S+) GMT/, '$1 $3 $2 $5 $4');
}

export function padNumber(value: number, digits: number): string {
  return String(Math.round(value)).padStart(digits, '0');
}

/** A closed ring with these radii in kilometers, leaning from southwest to northeast and slightly uneven, as if drawn by hand. */
export function createOval(center: LatLon, radii: Offset, vertexCount = 72): LatLon[] {
  return createRange(0, vertexCount).map(vertexIndex => {
    const angle = (2 * Math.PI * (vertexIndex % vertexCount)) / vertexCount;
    const radiusScale = 1 + 0.06 * Math.sin(3 * angle + 1);
    return movedBy(center, turned({east: radii.east * radiusScale * Math.cos(angle), north: radii.north * radiusScale * Math.sin(angle)}, -0.4));
  });
}

function toPosition({lat, lon}: LatLon): Position {
  return [lon, lat];
}

export function createPoint(location: LatLon): Point {
  return {type: 'Point', coordinates: toPosition(location)};
}

export function createLine(locations: LatLon[]): LineString {
  return {type: 'LineString', coordinates: locations.map(toPosition)};
}

export function createPolygon(ring: LatLon[]): Polygon {
  return {type: 'Polygon', coordinates: [ring.map(toPosition)]};
}

export function writeCollection(features: object[], members: object = {}): string {
  return JSON.stringify({type: 'FeatureCollection', ...members, features: features.map(feature => ({type: 'Feature', ...feature}))});
}

export function writeKmz(content: string): Uint8Array {
  const document = `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
  return zipSync({'feed.kml': Buffer.from(document)});
}
