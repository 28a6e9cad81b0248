import type {LinkingOptions, NavigatorScreenParams} from '@react-navigation/native';

/** What a link to the Viewer can say. */
export type ViewerLink = Partial<Record<'sat' | 'view' | 'bbox' | 'product' | 'layers', string>>;

export type TabRoutes = {
  viewer: ViewerLink | undefined;
  favorites: undefined;
  tools: undefined;
  account: undefined;
};

export type StackRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  viewPicker: undefined;
  productPicker: {pane?: number} | undefined;
  regionEditor: {regionId?: string} | undefined;
  signIn: undefined;
  paywall: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['skyperch://'],
  // A URL with a fragment is a platform sign-in's redirect, which expo-auth-session handles.
  filter: url => !url.includes('#'),
  config: {
    initialRouteName: 'tabs',
    screens: {
      tabs: {screens: {viewer: '', favorites: 'favorites', tools: 'tools', account: 'account'}},
      viewPicker: 'views',
      productPicker: {path: 'products', parse: {pane: Number}},
      regionEditor: 'region',
      signIn: 'sign-in',
      paywall: 'pro',
    },
  },
};
