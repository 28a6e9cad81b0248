import {formatUtc} from '@skyperch/app/utils/formatTime';
import type {AllowedChoices} from '@skyperch/app/viewer/allowedChoices';
import {DEFAULT_PRODUCT, findProduct} from '@skyperch/domain/products/catalog';
import {SATELLITES} from '@skyperch/domain/satellites';

type ShareSubject = Pick<AllowedChoices, 'satellite' | 'view' | 'panes' | 'parallax'>;

export interface ShareCaption {
  title: string;
  /** Set when there are several panes. The title then names the view instead of a product. */
  paneNames?: string[];
  formatTimeLine: (scanTime: string) => string;
}

/** `dataBadge` marks a build whose data is not live. */
export function createShareCaption({satellite, view, panes, parallax}: ShareSubject, dataBadge?: string): ShareCaption {
  const productNames = panes.map(pane => (findProduct(pane.productId) ?? DEFAULT_PRODUCT).name);
  const hasSeveralPanes = panes.length > 1;
  const notes = [parallax && 'Parallax corrected', dataBadge].filter(note => typeof note === 'string');
  return {
    title: `GOES-${SATELLITES[satellite].name} · ${hasSeveralPanes ? view.name : productNames[0]}`,
    paneNames: hasSeveralPanes ? productNames : undefined,
    formatTimeLine: scanTime => [formatUtc(scanTime, 'yyyy-MM-dd HH:mm'), ...notes].join(' · '),
  };
}

/** "skyperch-east-c13-20270506T2031Z" */
export function formatFileStem({satellite, panes}: ShareSubject, scanTime: string): string {
  const timestamp = new Date(scanTime).toISOString().slice(0, 16).replace(/[-:]/g, '');
  return `skyperch-${satellite}-${panes[0].productId}-${timestamp}Z`;
}
