import type {Device} from '@skyperch/app/platform/device';
import type {Runtime} from '@skyperch/app/runtime';
import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {type TestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {type CannedReplies} from '@skyperch/dev-app/testing/testServices';
import {createViewerServices, NOW} from '@skyperch/dev-app/testing/viewerServices';
import {defaultLayerState, LAYERS} from '@skyperch/domain/layers/catalog';
import type {OverlayFeature, OverlayProperties, OverlayReply, PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {act} from '@testing-library/react-native';

export const TORNADO_WARNING: PropertiesOf<'alert'> = {
  kind: 'alert',
  title: 'Tornado Warning',
  event: 'Tornado Warning',
  eventId: 'KOUN.TO.W.0001',
  emergency: false,
  area: 'Cleveland, OK',
  office: 'NWS Norman OK',
  startsAt: '2027-05-06T20:15:00.000Z',
  endsAt: '2027-05-06T21:00:00.000Z',
  hailInches: 2,
};

export interface OverlayApp extends Runtime {
  page: TestMapPage;
  /** Replaces the first pane's layers. */
  showLayers: (...layerIds: string[]) => void;
  /** The features that the map page holds for `layerId` in the first pane. */
  getMapFeatures: (layerId: string) => OverlayFeature[] | null | undefined;
}

export function createFeature(layerId: string, properties: OverlayProperties, overrides?: Partial<OverlayFeature>): OverlayFeature {
  const validity = {validFrom: TORNADO_WARNING.startsAt, validTo: TORNADO_WARNING.endsAt};
  return {type: 'Feature', id: '1', layerId, ...validity, geometry: {type: 'Point', coordinates: [-97, 35]}, properties, ...overrides};
}

export function createReply(features: OverlayFeature[], overrides?: Partial<OverlayReply>): OverlayReply {
  return {type: 'FeatureCollection', dataTime: toIsoTime(NOW - 2 * MINUTE), status: 'ok', skipped: 0, thinned: false, features, ...overrides};
}

/** Launches the app at NOW with a CONUS loop and the given canned `replies`. */
export async function launchOverlayApp(replies: CannedReplies, deviceOverrides?: Partial<Device>): Promise<OverlayApp> {
  const {page, services} = createViewerServices(replies, deviceOverrides);
  const runtime = await launchApp(services);
  return {
    ...runtime,
    page,
    showLayers: (...layerIds) => void act(() => runtime.viewer.changePane(0, {layers: LAYERS.filter(({id}) => layerIds.includes(id)).map(defaultLayerState)})),
    getMapFeatures: layerId => page.received.filter(message => message.type === 'setOverlay').findLast(({key}) => key === page.state.overlayKeys?.[0][layerId])?.features,
  };
}
