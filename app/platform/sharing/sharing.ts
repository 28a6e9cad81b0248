export interface ShareFile {
  name: string;
  mimeType: 'image/jpeg' | 'image/gif' | 'video/mp4';
  /** A string is base64. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PreparedShare {
  /** A local URI of the file, for a preview. */
  uri: string;
  byteCount: number;
  delivery: 'shareSheet' | 'download';
  /** Also resolves when the user dismisses the share sheet. */
  deliver: () => Promise<void>;
}

/** Stores `file` locally. Throws when the storage is full. */
export type PrepareShare = (file: ShareFile) => PreparedShare;
