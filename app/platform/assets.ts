import axios from 'axios';
import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** What importing an asset gives: an id on a phone, a URL in a browser. */
export type AssetModule = number | string;

export type ReadTextAsset = (assetModule: AssetModule) => Promise<string>;

export const readPhoneAsset: ReadTextAsset = async assetModule => {
  // A release build needs no network for this: it locates or unpacks the file in the installed app.
  const {localUri, uri} = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).text();
};

export const readBrowserAsset: ReadTextAsset = async assetModule => (await axios.get<string>(Asset.fromModule(assetModule).uri, {responseType: 'text'})).data;
