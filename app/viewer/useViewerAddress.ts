import {useNavigation, useRoute, type NavigationProp, type RouteProp} from '@react-navigation/native';
import type {TabRoutes, ViewerLink} from '@skyperch/app/routes';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {openLink, toLink} from '@skyperch/app/viewer/viewerLink';
import {useLayoutEffect, useRef} from 'react';
import {shallow} from 'zustand/shallow';

/** Opens the link that the Viewer was reached by, and keeps the address up to date from then on. */
export function useViewerAddress(): void {
  const viewer = useViewer();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'viewer'>>();
  const {params} = useRoute<RouteProp<TabRoutes, 'viewer'>>();
  const written = useRef<ViewerLink>(undefined);

  useLayoutEffect(() => {
    function writeAddress(): void {
      const link = toLink(viewer.choices.getState());
      if (shallow(link, written.current)) return;
      written.current = link;
      navigation.replaceParams(link);
    }

    if (!shallow(params, written.current)) {
      written.current = params;
      openLink(viewer, params ?? {});
    }
    writeAddress();
    return viewer.choices.subscribe(writeAddress);
  }, [viewer, navigation, params]);
}
