import type {PreparedShare, ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {HOUR} from '@skyperch/domain/time';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

/** The receiving app may read a file long after the share sheet has closed. */
const RETENTION = 24 * HOUR;

const UNIFORM_TYPE_IDS: Record<ShareFile['mimeType'], string> = {'image/jpeg': 'public.jpeg', 'image/gif': 'com.compuserve.gif', 'video/mp4': 'public.mpeg-4'};

/** Each share has a subdirectory named by its creation time, so that equal file names do not collide. */
function createShareDirectory(): Directory {
  const now = Date.now();
  const rootDirectory = new Directory(Paths.cache, 'shares');
  rootDirectory.create({idempotent: true});
  for (const entry of rootDirectory.list()) {
    if (now - Number(entry.name) > RETENTION) entry.delete();
  }

  const directory = new Directory(rootDirectory, String(now));
  directory.create({idempotent: true});
  return directory;
}

export function preparePhoneShare({name, mimeType, content}: ShareFile): PreparedShare {
  const file = new File(createShareDirectory(), name);
  if (typeof content === 'string') file.write(content, {encoding: 'base64'});
  else file.write(content);

  return {
    uri: file.uri,
    byteCount: file.size,
    delivery: 'shareSheet',
    deliver: () => shareAsync(file.uri, {mimeType, UTI: UNIFORM_TYPE_IDS[mimeType]}),
  };
}
