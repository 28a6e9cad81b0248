import type {Shape} from '@skyperch/domain/overlays/overlay';
import type {BoundaryFileStore} from '@skyperch/map/boundaries/BoundaryFileStore';
import {memoizeWeakly} from '@skyperch/map/memoize';
import type {BoundaryFileName} from '@skyperch/map/messages/boundaryFiles';
import {projectShape, type ProjectedShape} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

export interface BoundaryFeature<Geometry = Shape> {
  geometry: Geometry;
  name?: string;
}

/** Returns undefined until its file has loaded. */
export type BoundaryReader = (files: BoundaryFileStore) => BoundaryFeature[] | undefined;

/** Cities by the lowest zoom at which their label fits, most populous first. */
export type CityTable = Record<number, [name: string, lon: number, lat: number][]>;

function createFileReader<Content>(fileName: BoundaryFileName, listFeatures: (content: Content) => BoundaryFeature[]): BoundaryReader {
  return files => {
    const text = files.getText(fileName);
    return text === undefined ? undefined : listFeatures(JSON.parse(text) as Content);
  };
}

export function createTopologyReader(fileName: BoundaryFileName, objectName: string): BoundaryReader {
  return createFileReader(fileName, (topology: Topology<Record<string, GeometryCollection>>) => feature(topology, topology.objects[objectName]).features as BoundaryFeature[]);
}

export function createCityReader(zoom: number): BoundaryReader {
  return createFileReader('cities', (cities: CityTable) => cities[zoom].map(([name, ...coordinates]) => ({name, geometry: {type: 'Point', coordinates}})));
}

const getFeatureCache = memoizeWeakly((_projection: MapProjection) => new Map<BoundaryReader, BoundaryFeature<ProjectedShape>[]>());

function projectFeatures(features: BoundaryFeature[], projection: MapProjection): BoundaryFeature<ProjectedShape>[] {
  return features.flatMap(({geometry, name}) => {
    const projected = projectShape(geometry, projection);
    return projected ? [{geometry: projected, name}] : [];
  });
}

/** Parses and projects the features on first use. All panes share the result. Returns undefined until the file has loaded. */
export function getProjectedFeatures(read: BoundaryReader, files: BoundaryFileStore, projection: MapProjection): BoundaryFeature<ProjectedShape>[] | undefined {
  const cache = getFeatureCache(projection);
  const features = cache.has(read) ? undefined : read(files);
  if (features) cache.set(read, projectFeatures(features, projection));
  return cache.get(read);
}
