import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {getSeriesId, selectFrameFeatures, toTimedFeatures, type FrameFeature, type FrameTime, type TimedFeature} from '@skyperch/map/overlays/frameFeatures';
import {getDrawPriority} from '@skyperch/map/overlays/priority';

function areEqual(first: FrameFeature[], second: FrameFeature[]): boolean {
  const matches = ({feature, isIssuedLater, age}: FrameFeature, other: FrameFeature): boolean =>
    feature === other.feature && isIssuedLater === other.isIssuedLater && age === other.age;
  return first.length === second.length && first.every((item, index) => matches(item, second[index]));
}

/** Ties are broken by series id, so that thinning keeps the same stations on every frame. */
function sortByPriority(features: TimedFeature[]): TimedFeature[] {
  return features
    .map(item => ({item, priority: getDrawPriority(item.feature), seriesId: getSeriesId(item.feature)}))
    .sort((first, second) => first.priority - second.priority || Number(first.seriesId > second.seriesId) - Number(first.seriesId < second.seriesId))
    .map(({item}) => item);
}

/** One layer's features for a whole loop. Panes that show the same layer share it. */
export class OverlayDataset {
  private readonly features: TimedFeature[];
  private frameKey = '';
  private frameFeatures: FrameFeature[] = [];

  constructor(features: OverlayFeature[]) {
    this.features = sortByPriority(toTimedFeatures(features));
  }

  /** Returns the features in draw order. The array keeps its identity while its content is unchanged, so callers can skip a repaint. */
  getFrameFeatures(time: FrameTime): FrameFeature[] {
    const frameKey = JSON.stringify(time);
    if (frameKey === this.frameKey) return this.frameFeatures;
    const frameFeatures = selectFrameFeatures(this.features, time);
    if (!areEqual(frameFeatures, this.frameFeatures)) this.frameFeatures = frameFeatures;
    this.frameKey = frameKey;
    return this.frameFeatures;
  }

  findSeriesId(featureId: string): string {
    const item = this.features.find(({feature}) => feature.id === featureId);
    return item ? getSeriesId(item.feature) : featureId;
  }
}
