import type {Device} from '@skyperch/app/platform/device';
import type {AppServices} from '@skyperch/app/services';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createFrameList, type FramesParams} from '@skyperch/dev-app/testing/testFrames';
import {createTestMapPage, type TestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {cannedTransport, type CannedReplies} from '@skyperch/dev-app/testing/testServices';
import {TEST_START_TIME} from '@skyperch/dev/clock';

export const NOW = Date.parse(TEST_START_TIME);

interface ViewerServices {
  page: TestMapPage;
  services: Required<Pick<AppServices, 'clock' | 'device' | 'transport'>>;
}

/** Services for a Viewer that shows a CONUS loop at `NOW` on `page`. `replies` adds or replaces routes. */
export function createViewerServices(replies: CannedReplies, deviceOverrides?: Partial<Device>): ViewerServices {
  const page = createTestMapPage();
  const device = createTestDevice({...deviceOverrides, MapHost: page.MapHost});
  const transport = cannedTransport({'/frames': ({params}) => createFrameList(params as FramesParams, NOW), ...replies});
  return {page, services: {clock: {now: () => NOW}, device, transport}};
}
