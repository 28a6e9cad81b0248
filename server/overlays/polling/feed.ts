import type {OverlayProperties, Shape, TextSection} from '@skyperch/domain/overlays/overlay';
import type {Database} from '@skyperch/server/db/database';

/** One version of one feature. */
export interface FeedRecord {
  layerId: string;
  /** Names this version within its layer. A record that comes again under its key corrects the stored one. */
  key: string;
  /** Shared by the versions of one thing: one that leaves the feed ends where its successor starts. */
  series?: string;
  /** Selects a part of the layer, such as an outlook's hazard. */
  variant?: string;
  /** A reply that has to be thinned keeps the lowest ranks. */
  rank?: number;
  validFrom: number;
  validTo: number;
  shape: Shape;
  properties: OverlayProperties;
  sections?: TextSection[];
}

export interface Parsed<Item = FeedRecord> {
  records: Item[];
  skipped: number;
}

export interface Snapshot extends Parsed {
  /** The time that the reply gives for itself. Without one, its newest record dates it. */
  dataTime?: number;
  /** Series that this reply holds whole, so that their other records were mistakes and leave the history too. */
  rewrites?: string[];
  /** Why a part of the feed is missing. What it lacks is then not taken to have ended. */
  failure?: unknown;
  /** Slower work, done once this snapshot is saved. It resolves to a fuller one. */
  followUp?: () => Promise<Snapshot>;
}

export interface Poll {
  now: number;
  database: Database;
  download: (address: string) => Promise<Buffer>;
  lastDataTime?: number;
}

export interface Feed {
  name: string;
  /** The layers that take their age and state from this feed. */
  layerIds: string[];
  variable?: string;
  interval: number;
  /** `present`: all that is in force, so what leaves the list has ended. `recent`: observations, which stay valid after they leave it. */
  lists: 'present' | 'recent';
  /** Throws on a failed or garbled reply. */
  read: (poll: Poll) => Promise<Snapshot>;
}
