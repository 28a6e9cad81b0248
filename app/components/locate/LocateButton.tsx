import {notify} from '@skyperch/app/components/content/Notices';
import {Spinner} from '@skyperch/app/components/core';
import {LocationDeniedDialog} from '@skyperch/app/components/locate/LocationDeniedDialog';
import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {isInsideView} from '@skyperch/app/field/isInsideView';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';

export function LocateButton(): ReactNode {
  const {clock, device, field, viewer} = useRuntime();
  const {view, lockedView, satellite} = useAllowedChoices();
  const [{frames}] = useLoops();
  const [storedPermission, storePermission] = useSetting('locationPermission');

  /** Resolves to null when permission is denied. */
  async function requestPosition(): Promise<LatLon | null> {
    const permission = await device.location.requestPermission();
    storePermission(permission);
    return permission === 'granted' ? device.location.getPosition() : null;
  }

  function centerMap(position: LatLon | null): void {
    if (!position) return;
    if (!isInsideView(position, view, satellite, frames.at(-1)?.extent)) {
      notify('info', `You’re outside the ${view.name} view. Choose another view or satellite to see where you are.`);
      return;
    }
    // The fallback for a locked view is always fitted, so it must become the chosen view before the camera can move.
    if (lockedView) viewer.chooseView(view.id);
    field.locationStore.setState({lastFix: {position, time: clock.now()}});
    viewer.moveCamera({center: position, centerIsLocation: true});
  }

  const request = useMutation({
    mutationFn: requestPosition,
    onSuccess: centerMap,
    onError: () => notify('warning', 'Your location can’t be found. Check that location services are on, then try again.'),
  });
  const handlePress = (): void => request.mutate();
  const iconColor = storedPermission === 'denied' ? 'text.faint' : 'text';

  return (
    <>
      <RailButton icon={request.isPending ? undefined : 'locate-outline'} color={iconColor} label="Locate" aria-busy={request.isPending} onPress={handlePress}>
        {request.isPending && <Spinner />}
      </RailButton>
      {request.data === null && <LocationDeniedDialog onClose={request.reset} />}
    </>
  );
}
