import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {memoizeWeakly} from '@skyperch/map/memoize';
import {getSeriesId, selectFrameFeatures, type FrameFeature, type FrameTime} from '@skyperch/map/overlays/frameFeatures';
import {getDrawPriority} from '@skyperch/map/overlays/priority';

function areEqual(first: FrameFeature[], second: FrameFeature[]): boolean {
  const matches = ({feature, isIssuedLater, age}: FrameFeature, other: FrameFeature): boolean =>
    feature === other.feature && isIssuedLater === other.isIssuedLater && age === other.age;
  return first.length === second.length && first.every((item, index) => matches(item, second[index]));
}

/** One layer's features for a whole loop. Panes that show the same layer share it. */
export class OverlayDataset {
  private readonly features: OverlayFeature[];
  private frameKey = '';
  private frameFeatures: FrameFeature[] = [];

  constructor(features: OverlayFeature[]) {
    const getPriority = memoizeWeakly(getDrawPriority);
    this.features = [...features].sort((first, second) => getPriority(first) - getPriority(second));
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
    const feature = this.features.find(({id}) => id === featureId);
    return feature ? getSeriesId(feature) : featureId;
  }
}
