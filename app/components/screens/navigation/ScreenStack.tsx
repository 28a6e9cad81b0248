import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {KeyboardAvoidingScreen} from '@skyperch/app/components/screens/navigation/KeyboardAvoidingScreen';
import {HEADER_OPTIONS} from '@skyperch/app/components/screens/navigation/navigationTheme';
import {Tabs} from '@skyperch/app/components/screens/navigation/Tabs';
import {PaywallScreen} from '@skyperch/app/components/screens/PaywallScreen';
import {ProductPickerScreen} from '@skyperch/app/components/screens/ProductPickerScreen';
import {RegionEditorScreen} from '@skyperch/app/components/screens/RegionEditorScreen';
import {SignInScreen} from '@skyperch/app/components/screens/SignInScreen';
import {ViewPickerScreen} from '@skyperch/app/components/screens/ViewPickerScreen';
import type {StackRoutes} from '@skyperch/app/routes';
import type {ReactElement, ReactNode} from 'react';

const Stack = createNativeStackNavigator<StackRoutes>();

const renderKeyboardLayout = ({children}: {children: ReactNode}): ReactElement => <KeyboardAvoidingScreen>{children}</KeyboardAvoidingScreen>;

export function ScreenStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{...HEADER_OPTIONS, headerBackButtonDisplayMode: 'minimal', headerBackTitle: 'Back'}}>
      <Stack.Screen name="tabs" component={Tabs} options={{headerShown: false}} />
      <Stack.Group screenLayout={renderKeyboardLayout}>
        <Stack.Screen name="viewPicker" component={ViewPickerScreen} options={{title: 'Views', headerShadowVisible: false}} />
        <Stack.Screen name="productPicker" component={ProductPickerScreen} options={{title: 'Products', headerShadowVisible: false}} />
        <Stack.Screen name="signIn" component={SignInScreen} options={{title: 'Sign in'}} />
      </Stack.Group>
      {/* Since iOS 26, a drag to the right anywhere on a screen goes back, which would take over drags on the map. */}
      <Stack.Screen name="regionEditor" component={RegionEditorScreen} options={{title: 'Custom region', fullScreenGestureEnabled: false}} />
      <Stack.Screen name="paywall" component={PaywallScreen} options={{title: 'Skyperch Pro'}} />
    </Stack.Navigator>
  );
}
