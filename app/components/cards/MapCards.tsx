import {CardStrip} from '@skyperch/app/components/cards/CardStrip';
import {GridLegendPill} from '@skyperch/app/components/layers/GridLegendPill';
import {useSelection} from '@skyperch/app/layers/useSelection';
import {useAllowedChoices, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

function CardsOrLegend(): ReactNode {
  const {selection, clearSelection} = useSelection();
  return selection ? <CardStrip key={selection.id} selection={selection} onClose={clearSelection} /> : <GridLegendPill />;
}

/** The cards of the tapped features, or without a selection the gridded layers' legend. Starting a mode or changing the view discards the selection. */
export function MapCards(): ReactNode {
  const {satellite, view} = useAllowedChoices();
  const mode = useViewerSession('mode');
  return mode === null && <CardsOrLegend key={`${satellite}/${view.id}`} />;
}
