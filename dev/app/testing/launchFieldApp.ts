import type {Device} from '@skyperch/app/platform/device';
import type {Runtime} from '@skyperch/app/runtime';
import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {type TestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {type CannedReplies} from '@skyperch/dev-app/testing/testServices';
import {createViewerServices} from '@skyperch/dev-app/testing/viewerServices';
import type {FromPage} from '@skyperch/map/messages/fromPage';
import type {ToPage} from '@skyperch/map/messages/toPage';
import {act, waitFor} from '@testing-library/react-native';

export interface FieldApp extends Runtime {
  page: TestMapPage;
  newestScanTime: string;
  /** Sends an event from the map page, and resolves after the app has handled it. */
  emitPageEvent: (event: FromPage) => Promise<void>;
  /** The messages of one type that the app has sent to the map page, oldest first. */
  getSentMessages: <Type extends ToPage['type']>(type: Type) => Extract<ToPage, {type: Type}>[];
}

/** Launches the app with a CONUS loop listed and its newest frame shown. */
export async function launchFieldApp(device: Partial<Device> = {}, replies: CannedReplies = {}): Promise<FieldApp> {
  const {page, services} = createViewerServices(replies, device);
  const runtime = await launchApp(services);
  const emitPageEvent: FieldApp['emitPageEvent'] = event => act(() => Promise.resolve(page.emit(event)));

  function getSentMessages<Type extends ToPage['type']>(type: Type): Extract<ToPage, {type: Type}>[] {
    return page.received.filter((message): message is Extract<ToPage, {type: Type}> => message.type === type);
  }

  const newestScanTime = await waitFor(() => {
    const newestFrame = page.state.loops?.[0].at(-1);
    if (!newestFrame) throw new Error('The map page has received no frames');
    return newestFrame.scanTime;
  });
  await emitPageEvent({type: 'frameShown', scanTime: newestScanTime, paneTimes: [newestScanTime]});
  return {...runtime, page, newestScanTime, emitPageEvent, getSentMessages};
}
