import type {Shape} from '@skyperch/domain/overlays/overlay';
import {readEmbedded} from '@skyperch/map/embedded';
import {memoizeWeakly} from '@skyperch/map/memoize';
import {projectShape, type ProjectedShape} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

export interface BoundaryFeature<Geometry = Shape> {
  geometry: Geometry;
  name?: string;
}

export type BoundaryReader = () => BoundaryFeature[];

/** Cities by the lowest zoom at which their label fits, most populous first. */
export type CityTable = Record<number, [name: string, lon: number, lat: number][]>;

export function createTopologyReader(fileName: string, objectName: string): BoundaryReader {
  return () => {
    const topology = JSON.parse(readEmbedded(`${fileName}.json`)) as Topology<Record<string, GeometryCollection>>;
    return feature(topology, topology.objects[objectName]).features as BoundaryFeature[];
  };
}

export function createCityReader(zoom: number): BoundaryReader {
  return () => (JSON.parse(readEmbedded('cities.json')) as CityTable)[zoom].map(([name, ...coordinates]) => ({name, geometry: {type: 'Point', coordinates}}));
}

const getProjectingReader = memoizeWeakly((projection: MapProjection) =>
  memoizeWeakly((read: BoundaryReader) =>
    read().flatMap(({geometry, name}) => {
      const projected = projectShape(geometry, projection);
      return projected ? [{geometry: projected, name}] : [];
    }),
  ),
);

/** Parses and projects the features on first use. All panes share the result. */
export function getProjectedFeatures(read: BoundaryReader, projection: MapProjection): BoundaryFeature<ProjectedShape>[] {
  return getProjectingReader(projection)(read);
}
