export const SCREEN_SIZES = {
  smallPhone: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  phoneSideways: {width: 844, height: 390},
  tablet: {width: 1024, height: 1366},
  desktop: {width: 1440, height: 900},
};
