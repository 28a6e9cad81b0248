import type {TiledPicture} from '@skyperch/domain/frames';
import {getDecodedBytes, selectRegions, type RegionSelection, type TileRegion, type Viewport} from '@skyperch/map/pictures/tileRegions';
import type {TileStore} from '@skyperch/map/pictures/TileStore';
import type {Extent} from 'ol/extent.js';

export interface GeoreferencedBitmap {
  bitmap: ImageBitmap;
  extent: Extent;
}

export interface DecodedPicture extends RegionSelection<GeoreferencedBitmap> {
  /** Identifies the region selection that was decoded. */
  signature: string;
  byteCount: number;
}

export interface VisiblePicture {
  picture: TiledPicture;
  viewport: Viewport;
}

/** Decoded pictures under a byte budget. */
export class BitmapCache {
  private readonly decoded = new Map<string, DecodedPicture>();
  private readonly decoding = new Set<string>();
  private requiredKeys = new Set<string>();
  private byteCount = 0;

  constructor(
    private readonly tiles: TileStore,
    private readonly budgetBytes: number,
  ) {}

  get(picture: TiledPicture): DecodedPicture | undefined {
    return this.decoded.get(picture.tileUrlTemplate);
  }

  /** Starts decoding all of `required`, and as much of `ahead` as fits the budget. Returns a promise for each decode that it started. */
  prepare(required: VisiblePicture[], ahead: VisiblePicture[] = [], {keepOutdated = false}: {keepOutdated?: boolean} = {}): Promise<void>[] {
    const decodePromises: Promise<void>[] = [];
    let byteCount = 0;
    this.requiredKeys = new Set();
    for (const [index, {picture, viewport}] of [...required, ...ahead].entries()) {
      const key = picture.tileUrlTemplate;
      if (this.requiredKeys.has(key)) continue;
      const selection = selectRegions(picture, viewport, this.tiles.isLoaded);
      byteCount += getDecodedBytes(selection);
      if (index >= required.length && byteCount > this.budgetBytes) break;

      this.requiredKeys.add(key);
      const signature = JSON.stringify(selection);
      const cached = this.decoded.get(key);
      const needsDecode = !cached || (!keepOutdated && cached.signature !== signature);
      if (needsDecode && !this.decoding.has(key) && selection.base.every(({url}) => this.tiles.isLoaded(url))) decodePromises.push(this.decode(key, selection, signature));
    }
    return decodePromises;
  }

  retainOnly(pictures: TiledPicture[]): void {
    const retainedKeys = new Set(pictures.map(picture => picture.tileUrlTemplate));
    for (const key of this.decoded.keys()) if (!retainedKeys.has(key)) this.evict(key);
  }

  private async decode(key: string, selection: RegionSelection, signature: string): Promise<void> {
    // Evicting before the decode keeps the peak within the budget.
    const byteCount = getDecodedBytes(selection);
    this.byteCount += byteCount;
    this.enforceBudget();
    this.decoding.add(key);
    const [base, detail] = await Promise.all([this.decodeRegions(selection.base), this.decodeRegions(selection.detail)]);
    this.decoding.delete(key);
    this.evict(key);
    this.decoded.set(key, {base, detail, signature, byteCount});
    // A corrupt tile is now marked as failed, so the next selection falls back to another level.
    if (base.length + detail.length < selection.base.length + selection.detail.length) this.evict(key);
    this.enforceBudget();
  }

  private async decodeRegions(regions: TileRegion[]): Promise<GeoreferencedBitmap[]> {
    const bitmaps = await Promise.all(regions.map(region => this.decodeRegion(region)));
    return bitmaps.filter(region => region !== null);
  }

  private async decodeRegion({url, crop, width, height, extent}: TileRegion): Promise<GeoreferencedBitmap | null> {
    try {
      const bitmap = await createImageBitmap(this.tiles.getBlob(url) as Blob, crop.left, crop.top, crop.width, crop.height, {resizeWidth: width, resizeHeight: height});
      return {bitmap, extent};
    } catch {
      this.tiles.markCorrupt(url);
      return null;
    }
  }

  /** Evicts the most recently decoded first: in a loop, it is the last to be needed again. */
  private enforceBudget(): void {
    for (const key of [...this.decoded.keys()].reverse()) {
      if (this.byteCount <= this.budgetBytes) return;
      if (!this.requiredKeys.has(key)) this.evict(key);
    }
  }

  private evict(key: string): void {
    const picture = this.decoded.get(key);
    if (!picture) return;
    for (const {bitmap} of [...picture.base, ...picture.detail]) bitmap.close();
    this.byteCount -= picture.byteCount;
    this.decoded.delete(key);
  }
}
