import {sendToApp} from '@skyperch/map/bridge';

sendToApp({type: 'ready'});
