import {NavigationContainer, type DocumentTitleOptions} from '@react-navigation/native';
import {Notices} from '@skyperch/app/components/content/Notices';
import {Centered, Spinner} from '@skyperch/app/components/core';
import {CrashScreen} from '@skyperch/app/components/screens/CrashScreen';
import {NAVIGATION_THEME} from '@skyperch/app/components/screens/navigation/navigationTheme';
import {ScreenStack} from '@skyperch/app/components/screens/navigation/ScreenStack';
import {useLaunch} from '@skyperch/app/hooks/useLaunch';
import {useRefetchTriggers} from '@skyperch/app/hooks/useRefetchTriggers';
import {RuntimeContext} from '@skyperch/app/hooks/useRuntime';
import {LINKING} from '@skyperch/app/routes';
import type {Runtime} from '@skyperch/app/runtime';
import {SyncTriggers} from '@skyperch/app/sync/SyncTriggers';
import {COLORS} from '@skyperch/app/theme/colors';
import {QueryClientProvider} from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {maybeCompleteAuthSession} from 'expo-web-browser';
import type {ComponentType, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, type ViewStyle} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

// In a right-to-left system language, Android would mirror the pane controls, cursors and scale labels, but not the map or the charts under them.
const ROOT_STYLE: ViewStyle = {flex: 1, backgroundColor: COLORS.page, ...(Platform.OS === 'android' && {direction: 'ltr'})};

const DOCUMENT_TITLE: DocumentTitleOptions = {formatter: (options, route) => (route?.name === 'viewer' || !options ? 'Skyperch' : `${options.title} · Skyperch`)};

/** A phone's splash screen covers this. The website shows it while the fonts download. */
function LaunchIndicator(): ReactNode {
  return (
    <Centered flex={1}>
      <Spinner label="Loading Skyperch" size="large" />
    </Centered>
  );
}

function RunningApp({runtime}: {runtime: Runtime}): ReactNode {
  useRefetchTriggers(runtime.device);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <NavigationContainer theme={NAVIGATION_THEME} linking={LINKING} documentTitle={DOCUMENT_TITLE} onReady={SplashScreen.hide}>
          <ScreenStack />
          <SyncTriggers />
        </NavigationContainer>
        <Notices />
      </QueryClientProvider>
    </RuntimeContext>
  );
}

/** The root component. The entry point chooses the services that the runtime is built from. */
export function createApp(openRuntime: () => Promise<Runtime>): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // In a browser's sign-in popup, this passes the redirect URL to the opener. It does nothing elsewhere.
  maybeCompleteAuthSession();

  function Launch(): ReactNode {
    const runtime = useLaunch(openRuntime);
    return runtime ? <RunningApp runtime={runtime} /> : <LaunchIndicator />;
  }

  return function App(): ReactNode {
    return (
      <GestureHandlerRootView style={ROOT_STYLE}>
        <SafeAreaProvider testID="safe-area">
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={SplashScreen.hide}>
            <Launch />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
