import {expo} from '@skyperch/app/app.json';

const shared = path => `../../app/${path}`;

export default {
  ...expo,
  slug: 'skyperch-dev',
  icon: shared(expo.icon),
  ios: {...expo.ios, bundleIdentifier: 'app.skyperch.dev'},
  android: {package: 'app.skyperch.dev'},
  web: {...expo.web, favicon: shared(expo.web.favicon)},
  plugins: [],
};
