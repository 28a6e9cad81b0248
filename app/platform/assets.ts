import {MINUTE} from '@skyperch/domain/time';
import axios from 'axios';
import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** Long enough for the largest asset on a weak signal. Without it, a stalled download would never be retried. */
const DOWNLOAD_TIMEOUT = MINUTE;

/** What importing an asset gives: an id on a phone, a URL in a browser. */
export type AssetModule = number | string;

export type ReadTextAsset = (assetModule: AssetModule) => Promise<string>;

export const readPhoneAsset: ReadTextAsset = async assetModule => {
  // A release build needs no network for this: it locates or unpacks the file in the installed app.
  const {localUri, uri} = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).text();
};

export const readBrowserAsset: ReadTextAsset = async assetModule => {
  const response = await axios.get<string>(Asset.fromModule(assetModule).uri, {responseType: 'text', timeout: DOWNLOAD_TIMEOUT});
  return response.data;
};
