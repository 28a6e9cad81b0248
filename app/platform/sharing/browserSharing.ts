import type {PrepareShare} from '@skyperch/app/platform/sharing/sharing';
import {toByteArray} from 'base64-js';

function downloadFile(objectUrl: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), {href: objectUrl, download: name}).click();
  return Promise.resolve();
}

async function shareFile(file: File, objectUrl: string): Promise<void> {
  try {
    await navigator.share({files: [file]});
  } catch (error) {
    const errorName = error instanceof DOMException ? error.name : undefined;
    // NotAllowedError: the user activation expired while the file was being made. AbortError: the user dismissed the sheet.
    if (errorName === 'NotAllowedError') await downloadFile(objectUrl, file.name);
    else if (errorName !== 'AbortError') throw error;
  }
}

/** The web build of expo-sharing shares only URLs, so this uses the Web Share API directly. */
export function createBrowserSharing(): PrepareShare {
  let previousObjectUrl: string | undefined;

  return ({name, mimeType, content}) => {
    const bytes = typeof content === 'string' ? new Uint8Array(toByteArray(content)) : content;
    const file = new File([bytes], name, {type: mimeType});
    const uri = URL.createObjectURL(file);
    if (previousObjectUrl) URL.revokeObjectURL(previousObjectUrl);
    previousObjectUrl = uri;

    const canShare = 'canShare' in navigator && navigator.canShare({files: [file]});
    if (canShare) return {uri, byteCount: file.size, delivery: 'shareSheet', deliver: () => shareFile(file, uri)};
    return {uri, byteCount: file.size, delivery: 'download', deliver: () => downloadFile(uri, name)};
  };
}
