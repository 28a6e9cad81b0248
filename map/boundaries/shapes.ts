import {readEmbedded} from '@skyperch/map/embedded';
import {projectGeometry} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Geometry} from 'geojson';
import Feature from 'ol/Feature.js';
import VectorSource from 'ol/source/Vector.js';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

export interface Shape {
  geometry: Geometry;
  name?: string;
}

export type ShapeReader = () => Shape[];

/** By the zoom at which each city has maxTextWidth for its name, largest first. */
export type CityTable = Record<number, [name: string, lon: number, lat: number][]>;

export function createTopologyReader(file: string, object: string): ShapeReader {
  return () => {
    const topology = JSON.parse(readEmbedded(`${file}.json`)) as Topology<Record<string, GeometryCollection>>;
    return feature(topology, topology.objects[object]).features;
  };
}

export function createCityReader(zoom: number): ShapeReader {
  return () => (JSON.parse(readEmbedded('cities.json')) as CityTable)[zoom].map(([name, ...coordinates]) => ({name, geometry: {type: 'Point', coordinates}}));
}

const sources = new WeakMap<MapProjection, Map<ShapeReader, VectorSource>>();

function createSource(read: ShapeReader, projection: MapProjection): VectorSource {
  const source: VectorSource = new VectorSource({
    wrapX: false,
    overlaps: false,
    loader: (_extent, _resolution, _projection, onLoad) => {
      const features = read().flatMap(shape => {
        const geometry = projectGeometry(shape.geometry, projection);
        return geometry ? [new Feature({geometry, name: shape.name})] : [];
      });
      source.addFeatures(features);
      onLoad?.(features);
    },
  });
  return source;
}

/** Reads and projects its shapes when it is first drawn. All panes share it. */
export function getShapeSource(read: ShapeReader, projection: MapProjection): VectorSource {
  const byReader = sources.get(projection) ?? new Map<ShapeReader, VectorSource>();
  const source = byReader.get(read) ?? createSource(read, projection);
  sources.set(projection, byReader.set(read, source));
  return source;
}
