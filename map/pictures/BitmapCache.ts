import type {TiledPicture} from '@skyperch/domain/frames';
import {getDecodedBytes, selectRegions, type RegionSelection, type TileRegion, type Viewport} from '@skyperch/map/pictures/tileRegions';
import type {TileStore} from '@skyperch/map/pictures/TileStore';
import type {Extent} from 'ol/extent.js';

export interface GeoreferencedBitmap {
  bitmap: ImageBitmap;
  extent: Extent;
}

export interface DecodedPicture extends RegionSelection<GeoreferencedBitmap> {
  /** Tells whether the same regions would be chosen again. */
  signature: string;
  bytes: number;
}

export interface VisiblePicture {
  picture: TiledPicture;
  viewport: Viewport;
}

/** Decoded pictures under a byte budget. */
export class BitmapCache {
  private readonly decoded = new Map<string, DecodedPicture>();
  private readonly decoding = new Set<string>();
  private needed = new Set<string>();
  private bytes = 0;

  constructor(
    private readonly tiles: TileStore,
    private readonly budgetBytes: number,
  ) {}

  get(picture: TiledPicture): DecodedPicture | undefined {
    return this.decoded.get(picture.tileUrlTemplate);
  }

  /** Starts decoding all that is `required`, and as much of what lies `ahead` as the budget allows. Gives a promise for each decode that it started. */
  prepare(required: VisiblePicture[], ahead: VisiblePicture[] = []): Promise<void>[] {
    const started: Promise<void>[] = [];
    let bytes = 0;
    this.needed = new Set();
    for (const [index, {picture, viewport}] of [...required, ...ahead].entries()) {
      const key = picture.tileUrlTemplate;
      if (this.needed.has(key)) continue;
      const choice = selectRegions(picture, viewport, this.tiles.isLoaded);
      bytes += getDecodedBytes(choice);
      if (index >= required.length && bytes > this.budgetBytes) break;

      this.needed.add(key);
      const signature = JSON.stringify(choice);
      const isOutdated = this.decoded.get(key)?.signature !== signature;
      if (isOutdated && !this.decoding.has(key) && choice.base.every(({url}) => this.tiles.isLoaded(url))) started.push(this.decode(key, choice, signature));
    }
    return started;
  }

  retainOnly(pictures: TiledPicture[]): void {
    const kept = new Set(pictures.map(picture => picture.tileUrlTemplate));
    for (const key of this.decoded.keys()) if (!kept.has(key)) this.drop(key);
  }

  private async decode(key: string, choice: RegionSelection, signature: string): Promise<void> {
    this.decoding.add(key);
    const [base, detail] = await Promise.all([this.decodeRegions(choice.base), this.decodeRegions(choice.detail)]);
    this.decoding.delete(key);
    this.drop(key);
    const bytes = getDecodedBytes(choice);
    this.decoded.set(key, {base, detail, signature, bytes});
    this.bytes += bytes;
    if (base.length < choice.base.length) this.drop(key);
    this.trim();
  }

  private async decodeRegions(regions: TileRegion[]): Promise<GeoreferencedBitmap[]> {
    const placed = await Promise.all(regions.map(region => this.decodeRegion(region)));
    return placed.filter(region => region !== null);
  }

  private async decodeRegion({url, crop, width, height, extent}: TileRegion): Promise<GeoreferencedBitmap | null> {
    try {
      const bitmap = await createImageBitmap(this.tiles.get(url) as Blob, crop.left, crop.top, crop.width, crop.height, {resizeWidth: width, resizeHeight: height});
      return {bitmap, extent};
    } catch {
      this.tiles.markCorrupt(url);
      return null;
    }
  }

  /** In a loop, the picture that was just shown is the one needed last, so the latest go first. */
  private trim(): void {
    for (const key of [...this.decoded.keys()].reverse()) {
      if (this.bytes <= this.budgetBytes) return;
      if (!this.needed.has(key)) this.drop(key);
    }
  }

  private drop(key: string): void {
    const picture = this.decoded.get(key);
    if (!picture) return;
    for (const {bitmap} of [...picture.base, ...picture.detail]) bitmap.close();
    this.bytes -= picture.bytes;
    this.decoded.delete(key);
  }
}
