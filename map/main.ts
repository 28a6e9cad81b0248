import {listenToApp, sendToApp} from '@skyperch/map/bridge';
import {MapPage} from '@skyperch/map/MapPage';
import {getFont} from '@skyperch/map/theme';

window.addEventListener('error', ({message}) => sendToApp({type: 'error', message}));
window.addEventListener('unhandledrejection', ({reason}) => sendToApp({type: 'error', message: String(reason)}));

// Canvas text does not wait for its font to load.
const fontLoad = document.fonts.load(getFont(12));
const page = new MapPage(sendToApp);
void fontLoad.finally(() => {
  listenToApp(message => page.receive(message));
  sendToApp({type: 'ready'});
});
