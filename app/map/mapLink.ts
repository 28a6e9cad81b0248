import type {Log} from '@skyperch/app/utils/log';
import {fromPageSchema, type FromPage, type LoadState} from '@skyperch/map/messages/fromPage';
import type {Marker} from '@skyperch/map/messages/markers';
import type {MapState} from '@skyperch/map/messages/state';
import type {ToPage} from '@skyperch/map/messages/toPage';
import {createStore, type StoreApi} from 'zustand';

export type PageEvent<Type extends FromPage['type']> = Extract<FromPage, {type: Type}>;

export interface PagePort {
  postMessage: (text: string) => void;
}

/** What the page last said of itself. It changes with every frame, so select from it narrowly. */
interface PageStatus {
  isReady: boolean;
  scanTime: string | null;
  paneTimes: (string | null)[];
  loadStates: Partial<Record<string, LoadState>>;
}

/** The app's end of the conversation with one map page. */
export interface MapLink {
  /** The page gets each field that changes, and all of them whenever it starts. */
  state: StoreApi<Partial<MapState>>;
  status: StoreApi<PageStatus>;
  /** A page that is not ready misses the message. */
  send: (message: ToPage) => void;
  /** Returns the function that stops listening. */
  on: <Type extends FromPage['type']>(type: Type, listener: (event: PageEvent<Type>) => void) => () => void;
  /** Replaces one owner's markers and leaves the others'. */
  setMarkers: (owner: string, markers: Marker[]) => void;
  attach: (port: PagePort | null) => void;
  receive: (text: string) => void;
}

export function createMapLink(log: Log): MapLink {
  const state = createStore<Partial<MapState>>(() => ({}));
  const status = createStore<PageStatus>(() => ({isReady: false, scanTime: null, paneTimes: [], loadStates: {}}));
  const listeners = new Set<(event: FromPage) => void>();
  const markersByOwner = new Map<string, Marker[]>();
  let port: PagePort | null = null;

  function send(message: ToPage): void {
    if (status.getState().isReady) port?.postMessage(JSON.stringify(message));
  }

  const on: MapLink['on'] = (type, listener) => {
    const filter = (event: FromPage): void => {
      if (event.type === type) listener(event as PageEvent<typeof type>);
    };
    listeners.add(filter);
    return () => listeners.delete(filter);
  };

  state.subscribe((next, previous) => {
    const changes = Object.entries(next).filter(([name, value]) => value !== previous[name as keyof MapState]);
    if (changes.length > 0) send({type: 'state', state: Object.fromEntries(changes)});
  });
  on('ready', () => {
    status.setState({isReady: true, loadStates: {}});
    send({type: 'state', state: state.getState()});
  });
  on('frameShown', ({scanTime, paneTimes}) => status.setState({scanTime, paneTimes}));
  on('loadStates', ({states}) => status.setState({loadStates: states}));
  on('error', ({message}) => log.error({message}, 'the map page failed'));

  return {
    state,
    status,
    send,
    on,
    setMarkers: (owner, markers) => {
      if (markers.length > 0) markersByOwner.set(owner, markers);
      else if (!markersByOwner.delete(owner)) return;
      state.setState({markers: [...markersByOwner.values()].flat()});
    },
    attach: newPort => {
      port = newPort;
    },
    receive: text => {
      const event = fromPageSchema.safeParse(JSON.parse(text));
      if (event.success) [...listeners].forEach(listener => listener(event.data));
      else log.error({field: event.error.issues[0].path.join('.')}, 'the map page sent a message that does not match its schema');
    },
  };
}
