import type {OverlayFeature, Shape} from '@skyperch/domain/overlays/overlay';
import {memoizeWeakly} from '@skyperch/map/memoize';
import {getSeriesId, type FrameFeature} from '@skyperch/map/overlays/frameFeatures';
import {createSpacingFilter} from '@skyperch/map/overlays/thinning';
import {isPoint, projectShape, type ProjectedShape} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {smoothPolyline} from '@skyperch/map/rendering/polyline';

export interface ProjectedFeature extends FrameFeature {
  shape: ProjectedShape;
  isSelected: boolean;
}

export interface LayoutOptions {
  layerId: string;
  projection: MapProjection;
  resolution: number;
  selectedSeriesId?: string;
}

/** The minimum distance between two symbols, in points. Other layers are not thinned. */
const MIN_SPACING: Partial<Record<string, number>> = {stations: 68, 'flight-categories': 13, pireps: 16, fires: 6, 'lightning-flashes': 8, 'model-wind': 40};

const FRONT_SMOOTHING_ITERATIONS = 3;

/** The surface analysis gives each front as a few control points. */
function smoothFront({geometry, properties}: OverlayFeature): Shape {
  if (properties.kind !== 'front' || geometry.type !== 'LineString') return geometry;
  return {type: 'LineString', coordinates: smoothPolyline(geometry.coordinates, FRONT_SMOOTHING_ITERATIONS)};
}

const getFeatureProjector = memoizeWeakly((projection: MapProjection) => memoizeWeakly((feature: OverlayFeature) => projectShape(smoothFront(feature), projection)));

const lastLayouts = new WeakMap<FrameFeature[], {key: string; features: ProjectedFeature[]}>();

function computeLayout(frameFeatures: FrameFeature[], {layerId, projection, resolution, selectedSeriesId}: LayoutOptions): ProjectedFeature[] {
  const projectFeature = getFeatureProjector(projection);
  const minSpacing = MIN_SPACING[layerId];
  const hasSpace = minSpacing ? createSpacingFilter(minSpacing * resolution) : () => true;
  const isSelected = ({feature}: FrameFeature): boolean => getSeriesId(feature) === selectedSeriesId;
  const inDrawOrder = selectedSeriesId === undefined ? [...frameFeatures] : [...frameFeatures.filter(item => !isSelected(item)), ...frameFeatures.filter(isSelected)];

  const features: ProjectedFeature[] = [];
  for (const item of inDrawOrder.reverse()) {
    const shape = projectFeature(item.feature);
    if (shape && (!isPoint(shape) || hasSpace(shape))) features.push({...item, shape, isSelected: isSelected(item)});
  }
  return features.reverse();
}

/** Projects and thins a frame's features, and moves the selected ones on top. Thinning ignores the viewport, so a pan never changes which symbols show. */
export function layoutFeatures(frameFeatures: FrameFeature[], options: LayoutOptions): ProjectedFeature[] {
  const key = [options.projection.key, options.resolution, options.selectedSeriesId].join();
  const lastLayout = lastLayouts.get(frameFeatures);
  if (lastLayout?.key === key) return lastLayout.features;
  const features = computeLayout(frameFeatures, options);
  lastLayouts.set(frameFeatures, {key, features});
  return features;
}
