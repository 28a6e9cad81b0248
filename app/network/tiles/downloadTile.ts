import {SECOND} from '@skyperch/domain/time';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {isAxiosError, type AxiosInstance} from 'axios';
import {fromByteArray} from 'base64-js';

const MOST_ATTEMPTS = 4;
const FIRST_RETRY_DELAY = SECOND / 2;
const LONGEST_RETRY_DELAY = 30 * SECOND;
// A slow download is left to finish however long it takes. Only one that has stopped is given up.
const LONGEST_SILENCE = 30 * SECOND;

async function requestOnce(http: AxiosInstance, url: string, signal: AbortSignal): Promise<string> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let silence = setTimeout(abort, LONGEST_SILENCE);
  function noteProgress(): void {
    clearTimeout(silence);
    silence = setTimeout(abort, LONGEST_SILENCE);
  }

  signal.addEventListener('abort', abort);
  try {
    const {data, headers} = await http.get<ArrayBuffer>(url, {responseType: 'arraybuffer', signal: request.signal, onDownloadProgress: noteProgress});
    if (String(headers['content-type']).startsWith('text/')) throw new Error('A captive portal answered in place of the server.');
    return fromByteArray(new Uint8Array(data));
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
  }
}

/** Null where asking again would get the same refusal. */
function retryDelay(error: unknown, failures: number): number | null {
  const reply = isAxiosError(error) ? error.response : undefined;
  if (reply && reply.status >= 400 && reply.status < 500 && reply.status !== 429) return null;
  return Math.min(Number(reply?.headers['retry-after']) * SECOND || FIRST_RETRY_DELAY * 2 ** (failures - 1), LONGEST_RETRY_DELAY);
}

/** The tile in base64, or null once it is refused, cancelled or out of tries. Nothing is asked for while offline or in the background. */
export async function downloadTile(http: AxiosInstance, url: string, signal: AbortSignal): Promise<string | null> {
  for (let attempt = 1; !signal.aborted && onlineManager.isOnline() && focusManager.isFocused(); attempt++) {
    try {
      return await requestOnce(http, url, signal);
    } catch (error) {
      const delay = retryDelay(error, attempt);
      if (delay === null || attempt === MOST_ATTEMPTS || signal.aborted) break;
      await new Promise(resolve => setTimeout(resolve, delay));
    }
  }
  return null;
}
