import type {Level} from '@skyperch/domain/frames';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {CloudTop} from '@skyperch/domain/probe';
import type {Channel} from '@skyperch/domain/products/channels';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {AtmosphereData} from '@skyperch/server/parallax/modelAtmosphere';
import type {WorkerPool} from '@skyperch/server/render/pool/workerPool';
import type {ViewGrid} from '@skyperch/server/render/viewGrid';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';

/** One channel's image. A multi-channel file is named once for each of its channels. */
export interface ChannelFile {
  channel: Channel;
  file: SourceFile;
  /** If set, pixel lookups read the parallax-corrected image. `heightFile` holds channel 13 of the same scan. */
  parallax?: {heightFile: SourceFile; atmosphere: AtmosphereData};
}

export interface FrameJob {
  productId: string;
  colorTable?: string;
  /** Every channel of the product, all from one scan. */
  files: ChannelFile[];
  /** The scan's start, which places the sun. */
  scanTime: number;
  grid: ViewGrid;
  /** If set, the picture is parallax-corrected, and `files` must include channel 13. */
  parallaxAtmosphere?: AtmosphereData;
}

export interface EncodedPicture {
  contentType: 'image/webp' | 'image/jpeg';
  bytes: Buffer;
}

/** Every call rejects with a `DamagedFileError` for a bad file, with the reader's own error for a failed read, and with the signal's reason once aborted. */
export interface Renderer {
  /** One level's tiles, row by row from the top left. */
  renderLevel: (job: FrameJob, level: Level, signal?: AbortSignal) => Promise<EncodedPicture[]>;
  /** The whole grid as one JPEG. */
  renderPicture: (job: FrameJob, signal?: AbortSignal) => Promise<EncodedPicture>;
  footprint: (image: ChannelFile) => Promise<Footprint>;
  /** The nearest pixel in kelvin or percent. Null outside the image and where it has no value. */
  probe: (image: ChannelFile, location: LatLon) => Promise<number | null>;
  /** The lowest of the nearest pixel and those within the radius. Null where the location is outside the image or none has a value. */
  minimumWithin: (image: ChannelFile, location: LatLon, radiusKm: number) => Promise<number | null>;
  /** `image` must be channel 13. Null for clear ground. */
  estimateCloudTop: (image: ChannelFile, location: LatLon, atmosphere: AtmosphereData) => Promise<CloudTop | null>;
  /** Runs an entry of `TASKS` on the threads that paint pictures. */
  runTask: WorkerPool['run'];
  /** Runs an entry of `TASKS` on the threads reserved for short lookups. */
  runLookup: WorkerPool['run'];
  prefetchMetadata: (image: ChannelFile) => Promise<void>;
  close: () => Promise<void>;
}
