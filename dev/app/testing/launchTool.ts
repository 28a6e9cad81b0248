import {launchSignedInApp, type SignedInApp} from '@skyperch/dev-app/testing/testAccount';
import {createFrameList} from '@skyperch/dev-app/testing/testFrames';
import {type TestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {type CannedReplies} from '@skyperch/dev-app/testing/testServices';
import {createViewerServices, NOW} from '@skyperch/dev-app/testing/viewerServices';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {FromPage} from '@skyperch/map/messages/fromPage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';

export const OKLAHOMA: LatLon = {lat: 35.5, lon: -97.5};

/** The 20 scans from 18:55 to 20:30 UTC. */
export const FRAME_TIMES = createFrameList({sat: 'east', view: 'conus', product: 'c13', count: 20}, NOW).frames.map(frame => frame.scanTime);

interface LaunchedTool {
  app: SignedInApp;
  page: TestMapPage;
  emit: (event: FromPage) => void;
  tapMap: (position: LatLon | null) => void;
  showFrame: (scanTime: string) => void;
  /** Returns the query parameters of each request to `url` so far. */
  getRequests: (url: string) => unknown[];
}

/** Launches the app as a Pro user on the newest frame, and starts the tool named `title` from the Tools tab. */
export async function launchTool(title: string, replies: CannedReplies): Promise<LaunchedTool> {
  const {page, services} = createViewerServices(replies);
  const requests: InternalAxiosRequestConfig[] = [];
  const transport: AxiosAdapter = request => {
    requests.push(request);
    return services.transport(request);
  };
  const emit = (event: FromPage): void => act(() => page.emit(event));
  const showFrame = (scanTime: string): void => emit({type: 'frameShown', scanTime, paneTimes: [scanTime]});

  const app = await launchSignedInApp('pro', {...services, transport});
  showFrame(FRAME_TIMES[FRAME_TIMES.length - 1]);
  await screen.findByTestId('frame-time');
  fireEvent.press(screen.getByLabelText('Tools'));
  fireEvent.press(await screen.findByText(title));
  await screen.findByText('Done');

  return {
    app,
    page,
    emit,
    showFrame,
    tapMap: position => emit({type: 'tap', position, pane: 0, features: []}),
    getRequests: url => requests.filter(request => request.url === url).map((request): unknown => request.params),
  };
}
