import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import type {Overlay} from '@skyperch/app/layers/overlayContext';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {unpackFeatures} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';

type FeatureReference = Pick<OverlayFeature, 'layerId' | 'id'>;

const MAX_CARDS_PER_LAYER = 6;

/** What one card describes: a feature, or without one, the layer's grid value at the tapped position. */
export interface CardSubject extends ActiveLayer {
  feature?: OverlayFeature;
}

export interface Selection {
  /** Increments with every tap. */
  id: number;
  paneIndex: number;
  position: LatLon;
  subjects: CardSubject[];
}

/** Within a layer, features with equal keys would produce redundant cards. */
function getDuplicateKey({id, properties}: OverlayFeature): string {
  switch (properties.kind) {
    case 'outlook':
      // Outlook areas are nested, and only the topmost level applies.
      return properties.intensityGroup ? 'intensity' : 'risk';
    case 'flash':
    case 'contour':
    case 'wind-barb':
      return properties.kind;
    case 'disturbance':
    case 'station':
      return properties.title;
    default:
      return id;
  }
}

function findTappedFeatures(references: FeatureReference[], overlay?: Overlay): OverlayFeature[] {
  if (references.length === 0 || !overlay?.reply) return [];
  const features = unpackFeatures(overlay.reply.features);
  const tapped = references.flatMap(({id}) => features.find(feature => feature.id === id) ?? []);
  const keys = tapped.map(getDuplicateKey);
  return tapped.filter((_, index) => keys.indexOf(keys[index]) === index).slice(0, MAX_CARDS_PER_LAYER);
}

/** Topmost first. `references` are the features under the tap, also topmost first. */
export function listCardSubjects(activeLayers: ActiveLayer[], overlays: Overlay[], references: FeatureReference[]): CardSubject[] {
  return activeLayers.flatMap(activeLayer => {
    const {id, kind, group} = activeLayer.layer;
    const overlay = overlays.find(({layer}) => layer.id === id);
    const layerReferences = references.filter(({layerId}) => layerId === id);
    const features = findTappedFeatures(layerReferences, overlay);
    if (features.length > 0) return features.map(feature => ({...activeLayer, feature}));
    return kind === 'picture' || group === 'model' ? [activeLayer] : [];
  });
}
