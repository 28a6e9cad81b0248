import {BaseMapLayer} from '@skyperch/map/boundaries/BaseMapLayer';
import type {Step} from '@skyperch/map/loop/steps';
import type {PageState} from '@skyperch/map/pageState';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {createPaneLayer, type PaneLayer} from '@skyperch/map/panes/paneLayer';

/** Returns the index of the first pane in which `layerId` has the same data as in the pane at `paneIndex`. */
export function findSourcePaneIndex(layerId: string, paneIndex: number, step: Step | undefined, overlayKeys: PageState['overlayKeys']): number {
  const dataKeys = Array.from({length: paneIndex + 1}, (_, index) => step?.panes.at(index)?.pictures[layerId]?.tileUrlTemplate ?? overlayKeys.at(index)?.[layerId]);
  return dataKeys.indexOf(dataKeys[paneIndex]);
}

/** Owns the layers of a grid. Panes that show the same data share one layer, which is therefore painted once. */
export class LayerPool {
  readonly baseMap: BaseMapLayer;
  private readonly layers = new Map<string, PaneLayer>();

  constructor(readonly grid: GridContext) {
    this.baseMap = new BaseMapLayer(grid);
  }

  /** Creates the layer on first use. Returns undefined for an unknown `layerId`. */
  getLayer(layerId: string, sourcePaneIndex: number): PaneLayer | undefined {
    const key = `${layerId}/${sourcePaneIndex}`;
    const layer = this.layers.get(key) ?? createPaneLayer(layerId, this.grid);
    if (layer) this.layers.set(key, layer);
    return layer;
  }

  retainOnly(retainedLayers: PaneLayer[]): void {
    for (const [key, layer] of this.layers) {
      if (retainedLayers.includes(layer)) continue;
      layer.dispose();
      this.layers.delete(key);
    }
  }

  dispose(): void {
    this.baseMap.dispose();
    this.retainOnly([]);
  }
}
