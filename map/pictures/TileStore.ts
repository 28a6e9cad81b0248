import {SECOND} from '@skyperch/domain/time';
import type {Send} from '@skyperch/map/bridge';
import {toByteArray} from 'base64-js';

const MAX_CONCURRENT_REQUESTS = 4;
const PRIORITY_TIMEOUT = 2 * SECOND;
const MAX_UNUSED_BYTES = 32 * 2 ** 20;
/**
 * Chromium retains about 600 bytes for each read of a Blob until the Blob is collected, so a tile's Blob is periodically replaced by a slice of itself.
 * Slicing on every read makes the loop's steps late.
 */
export const MAX_READS_PER_BLOB = 16;

/** Requests tiles from the app and stores them encoded. Dispatches `change` when a tile loads or fails, or the required set changes. */
export class TileStore extends EventTarget {
  private readonly blobs = new Map<string, Blob>();
  private readonly readCounts = new WeakMap<Blob, number>();
  private readonly inFlight = new Set<string>();
  private readonly failed = new Set<string>();
  private urgent: string[] = [];
  private required = new Set<string>();
  private priorityTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly send: Send) {
    super();
  }

  /** Replaces the required tiles. `rest` is requested in order, once `urgent` has settled or PRIORITY_TIMEOUT has passed. */
  setRequired(urgent: string[], rest: string[]): void {
    this.urgent = urgent;
    this.required = new Set([...urgent, ...rest]);
    for (const url of this.inFlight) {
      if (this.required.has(url)) continue;
      this.inFlight.delete(url);
      this.send({type: 'cancelTile', url});
    }
    for (const url of this.failed) if (!this.required.has(url)) this.failed.delete(url);
    this.evictUnused();
    this.processQueue();
  }

  receive(url: string, base64: string | null): void {
    const wasInFlight = this.inFlight.delete(url);
    if (base64 !== null) this.blobs.set(url, new Blob([toByteArray(base64) as Uint8Array<ArrayBuffer>]));
    else if (wasInFlight) this.failed.add(url);
    this.processQueue();
  }

  markCorrupt(url: string): void {
    if (!this.blobs.delete(url)) return;
    this.failed.add(url);
    this.send({type: 'tileCorrupt', url});
    this.processQueue();
  }

  retry(): void {
    this.failed.clear();
    this.processQueue();
  }

  getBlob(url: string): Blob | undefined {
    const blob = this.blobs.get(url);
    if (!blob) return undefined;
    const readCount = (this.readCounts.get(blob) ?? 0) + 1;
    this.readCounts.set(blob, readCount);
    if (readCount === MAX_READS_PER_BLOB) this.blobs.set(url, blob.slice());
    return blob;
  }

  isLoaded = (url: string): boolean => this.blobs.has(url);

  isPending = (url: string): boolean => this.required.has(url) && !this.blobs.has(url) && !this.failed.has(url);

  private processQueue(): void {
    this.requestUrgent();
    if (this.priorityTimer === undefined || !this.urgent.some(this.isPending)) this.requestRest();
    this.dispatchEvent(new Event('change'));
  }

  private requestUrgent(): void {
    const previousCount = this.inFlight.size;
    for (const url of this.urgent) this.request(url);
    if (this.inFlight.size === previousCount) return;
    clearTimeout(this.priorityTimer);
    this.priorityTimer = setTimeout(() => {
      this.priorityTimer = undefined;
      this.requestRest();
    }, PRIORITY_TIMEOUT);
  }

  private requestRest(): void {
    for (const url of this.required) {
      if (this.inFlight.size >= MAX_CONCURRENT_REQUESTS) return;
      this.request(url);
    }
  }

  private request(url: string): void {
    if (!this.isPending(url) || this.inFlight.has(url)) return;
    this.inFlight.add(url);
    this.send({type: 'requestTile', url});
  }

  /** Keeps the most recently loaded unused tiles, up to MAX_UNUSED_BYTES. */
  private evictUnused(): void {
    let bytes = 0;
    for (const [url, blob] of [...this.blobs].reverse()) {
      if (this.required.has(url)) continue;
      bytes += blob.size;
      if (bytes > MAX_UNUSED_BYTES) this.blobs.delete(url);
    }
  }
}
