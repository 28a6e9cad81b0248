import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {HEADER_OPTIONS} from '@skyperch/app/components/screens/navigation/navigationTheme';
import {Tabs} from '@skyperch/app/components/screens/navigation/Tabs';
import {PaywallScreen} from '@skyperch/app/components/screens/PaywallScreen';
import {ProductPickerScreen} from '@skyperch/app/components/screens/ProductPickerScreen';
import {RegionEditorScreen} from '@skyperch/app/components/screens/RegionEditorScreen';
import {SignInScreen} from '@skyperch/app/components/screens/SignInScreen';
import {ViewPickerScreen} from '@skyperch/app/components/screens/ViewPickerScreen';
import type {StackRoutes} from '@skyperch/app/routes';
import type {ReactNode} from 'react';

const Stack = createNativeStackNavigator<StackRoutes>();

export function ScreenStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{...HEADER_OPTIONS, headerBackButtonDisplayMode: 'minimal', headerBackTitle: 'Back'}}>
      <Stack.Screen name="tabs" component={Tabs} options={{headerShown: false}} />
      <Stack.Screen name="viewPicker" component={ViewPickerScreen} options={{title: 'Views', headerShadowVisible: false}} />
      <Stack.Screen name="productPicker" component={ProductPickerScreen} options={{title: 'Products', headerShadowVisible: false}} />
      <Stack.Screen name="regionEditor" component={RegionEditorScreen} options={{title: 'Custom region'}} />
      <Stack.Screen name="signIn" component={SignInScreen} options={{title: 'Sign in'}} />
      <Stack.Screen name="paywall" component={PaywallScreen} options={{title: 'Skyperch Pro'}} />
    </Stack.Navigator>
  );
}
