import Ionicons from '@expo/vector-icons/Ionicons';
import type {Runtime} from '@skyperch/app/runtime';
import {FONT_FILES} from '@skyperch/app/theme/typography';
import {useFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/** Null until the stored state has opened and the fonts have settled. Fonts that fail to load leave the system's own. */
export function useLaunch(openRuntime: () => Promise<Runtime>): Runtime | null {
  const [fontsLoaded, fontError] = useFonts({...FONT_FILES, ...Ionicons.font});
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const {showBoundary} = useErrorBoundary();
  useEffect(() => void openRuntime().then(setRuntime, showBoundary), [openRuntime, showBoundary]);
  return fontsLoaded || fontError ? runtime : null;
}
