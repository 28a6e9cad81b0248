import {describeFeature} from '@skyperch/app/components/cards/content/describeFeature';
import {createFormatter} from '@skyperch/app/components/cards/content/formatter';
import {DetailCard, type CardControls} from '@skyperch/app/components/cards/DetailCard';
import {useNow} from '@skyperch/app/hooks/useNow';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useOverlay} from '@skyperch/app/layers/overlayContext';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {ReactNode} from 'react';

interface FeatureCardProps extends CardControls {
  activeLayer: ActiveLayer;
  tappedFeature: OverlayFeature;
}

export function FeatureCard({activeLayer, tappedFeature, ...controls}: FeatureCardProps): ReactNode {
  const {openSheet} = useViewer();
  const [units] = useSetting('units');
  const now = useNow();
  // A refresh can shorten validTo while the card is open, as when a warning is cancelled.
  const feature = useOverlay(tappedFeature.layerId)?.reply?.features.find(({id}) => id === tappedFeature.id) ?? tappedFeature;
  const content = describeFeature(feature.properties, {...activeLayer, feature, now, format: createFormatter(units)});
  const textAction = {label: 'Official text', icon: 'document-text-outline', onPress: () => openSheet('featureText')} as const;
  return <DetailCard title={feature.properties.title} color={getFeatureColor(feature.properties)} action={feature.hasText ? textAction : undefined} {...content} {...controls} />;
}
