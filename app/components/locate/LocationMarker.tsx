import {DEVICE_MARKER_ID} from '@skyperch/app/field/locationPrivacy';
import {useNow} from '@skyperch/app/hooks/useNow';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useMapMarkers} from '@skyperch/app/map/useMap';
import {MINUTE} from '@skyperch/domain/time';
import type {Marker} from '@skyperch/map/messages/markers';
import {useMemo} from 'react';
import {useStore} from 'zustand';

/** The position is read once and not tracked, so an older marker would mislead a user who is driving. */
const MAX_FIX_AGE = 2 * MINUTE;

/** Marks the position of the last Locate on the map. */
export function LocationMarker(): null {
  const {field, viewer} = useRuntime();
  const {lastFix} = useStore(field.locationStore);
  const now = useNow();
  const position = lastFix && now - lastFix.time < MAX_FIX_AGE ? lastFix.position : undefined;
  const markers = useMemo((): Marker[] => (position ? [{id: DEVICE_MARKER_ID, kind: 'location', position}] : []), [position]);
  useMapMarkers(viewer.map, markers);
  return null;
}
