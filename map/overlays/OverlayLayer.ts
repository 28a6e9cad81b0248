import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {UnitSystem} from '@skyperch/domain/units';
import type {Step} from '@skyperch/map/loop/steps';
import {drawFeature} from '@skyperch/map/overlays/drawFeature';
import type {FrameFeature, FrameTime} from '@skyperch/map/overlays/frameFeatures';
import {findFeaturesAt} from '@skyperch/map/overlays/hitTest';
import {layoutFeatures, type ProjectedFeature} from '@skyperch/map/overlays/layout';
import type {PageState} from '@skyperch/map/pageState';
import {intersectsExtent} from '@skyperch/map/projection/geometry';
import {CanvasLayer} from '@skyperch/map/rendering/CanvasLayer';
import type {Surface} from '@skyperch/map/rendering/Surface';
import type {Coordinate} from 'ol/coordinate.js';
import {buffer} from 'ol/extent.js';

/** In points. A symbol this far outside the canvas can still reach into it. */
const MAX_SYMBOL_RADIUS = 40;
const NO_FEATURES: FrameFeature[] = [];

function getFrameTime(step: Step | undefined, liveNow: number | undefined): FrameTime | undefined {
  if (step) return {scanTime: step.instant, previousScanTime: step.previousInstant, isNewest: step.isNewest, liveNow};
  // Current warnings must be visible even when no imagery has loaded.
  return liveNow === undefined ? undefined : {scanTime: liveNow, isNewest: true, liveNow};
}

/** Draws the features of one vector layer that belong on the displayed frame. */
export class OverlayLayer extends CanvasLayer {
  protected readonly movingMargin = 96;
  private frameFeatures = NO_FEATURES;
  private selectedSeriesId?: string;
  private units: UnitSystem = 'metric';

  show(step: Step | undefined, {overlays, overlayKeys, selectedFeature, liveNow, units}: PageState, paneIndex: number): void {
    const key = overlayKeys.at(paneIndex)?.[this.layerId];
    const dataset = key === undefined ? undefined : overlays.get(key);
    const time = getFrameTime(step, liveNow ?? undefined);
    const frameFeatures = dataset && time ? dataset.getFrameFeatures(time) : NO_FEATURES;
    const selectedSeriesId = selectedFeature?.layerId === this.layerId ? dataset?.findSeriesId(selectedFeature.id) : undefined;
    if (frameFeatures === this.frameFeatures && selectedSeriesId === this.selectedSeriesId && units === this.units) return;

    this.frameFeatures = frameFeatures;
    this.selectedSeriesId = selectedSeriesId;
    this.units = units;
    this.invalidate();
  }

  findFeatures(coordinate: Coordinate, resolution: number): OverlayFeature[] {
    return findFeaturesAt(this.getLayout(resolution), coordinate, resolution);
  }

  protected hasContent(): boolean {
    return this.frameFeatures.length > 0;
  }

  protected paint(surface: Surface): void {
    const extent = buffer(surface.extent, MAX_SYMBOL_RADIUS * surface.resolution);
    const options = {projection: this.grid.projection, units: this.units};
    for (const item of this.getLayout(surface.resolution)) {
      if (intersectsExtent(item.shape, extent)) drawFeature(surface, item, options);
    }
  }

  private getLayout(resolution: number): ProjectedFeature[] {
    return layoutFeatures(this.frameFeatures, {layerId: this.layerId, projection: this.grid.projection, resolution, selectedSeriesId: this.selectedSeriesId});
  }
}
