import type {MapHostProps} from '@skyperch/app/platform/mapHost/mapHost';
import type {FromPage} from '@skyperch/map/messages/fromPage';
import type {MapState} from '@skyperch/map/messages/state';
import {toPageSchema, type ToPage} from '@skyperch/map/messages/toPage';
import {useEffect, type ComponentType} from 'react';

export interface TestMapPage {
  MapHost: ComponentType<MapHostProps>;
  /** Everything that the app has sent, oldest first. */
  received: ToPage[];
  state: Partial<MapState>;
  /** Speaks as the page. Wrap it in `act`. */
  emit: (event: FromPage) => void;
}

/** Stands in for the map page: it says that it is ready, records what it is sent, and draws nothing. */
export function createTestMapPage(): TestMapPage {
  const page: TestMapPage = {MapHost, received: [], state: {}, emit: () => {}};

  function record(text: string): void {
    const message = toPageSchema.parse(JSON.parse(text));
    page.received.push(message);
    if (message.type === 'state') Object.assign(page.state, message.state);
  }

  function MapHost({onPort, onMessage}: MapHostProps): null {
    useEffect(() => {
      onPort({postMessage: record});
      page.emit = event => onMessage(JSON.stringify(event));
      page.emit({type: 'ready'});
    }, [onPort, onMessage]);
    return null;
  }

  return page;
}
