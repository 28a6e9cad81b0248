import type {PagePort} from '@skyperch/app/map/mapLink';

export const MAP_LABEL = 'Satellite map';

export interface MapHostProps {
  onPort: (port: PagePort | null) => void;
  onMessage: (text: string) => void;
}
