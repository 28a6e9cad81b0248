import type {MapLink, PageEvent} from '@skyperch/app/map/mapLink';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {FromPage} from '@skyperch/map/messages/fromPage';
import type {Marker} from '@skyperch/map/messages/markers';
import type {MapState} from '@skyperch/map/messages/state';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useId} from 'react';

/** Keeps these fields of the page's state up to date. Only those whose content changed are sent, so they need no memo. */
export function useMapState(map: MapLink, fields: Partial<MapState>): void {
  useEffect(() => map.state.setState(state => replaceEqualDeep(state, {...state, ...fields})));
}

export function useMapEvent<Type extends FromPage['type']>(map: MapLink, type: Type, listener: (event: PageEvent<Type>) => void): void {
  const callLatest = useEffectEvent(listener);
  useEffect(() => map.on(type, event => callLatest(event)), [map, type]);
}

/** Shows markers, beside those of other callers, for as long as the caller is mounted. */
export function useMapMarkers(map: MapLink, markers: Marker[]): void {
  const owner = useId();
  useEffect(() => map.setMarkers(owner, markers), [map, owner, markers]);
  useEffect(() => () => map.setMarkers(owner, []), [map, owner]);
}

/** Stores `features` in the page under `key` while the caller is mounted. They are sent again when the array's identity changes or the page restarts. */
export function useMapOverlay(map: MapLink, key: string, features: OverlayFeature[] | undefined): void {
  useEffect(() => {
    const sendFeatures = (): void => map.send({type: 'setOverlay', key, features: features ?? null});
    sendFeatures();
    return map.on('ready', sendFeatures);
  }, [map, key, features]);
  useEffect(() => () => map.send({type: 'setOverlay', key, features: null}), [map, key]);
}
