import {useNavigation} from '@react-navigation/native';
import {Segments} from '@skyperch/app/components/content/Choices';
import {notify} from '@skyperch/app/components/content/Notices';
import {Icon, Tappable} from '@skyperch/app/components/core';
import {HeavySmallText} from '@skyperch/app/components/text';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import {DEFAULT_PRODUCT, findProduct} from '@skyperch/domain/products/catalog';
import {SATELLITES, satelliteSchema, type Satellite} from '@skyperch/domain/satellites';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {shallow} from 'zustand/shallow';

const SATELLITE_CHOICES = satelliteSchema.options.map(value => ({value, label: SATELLITES[value].name}));

interface PickerPillProps {
  subject: string;
  value: string;
  onPress: () => void;
}

function PickerPill({subject, value, onPress}: PickerPillProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  // On a narrow screen a long name gives way before a short one does.
  const flexShrink = value.length * fontScale > 9 ? 1 : 0;
  return (
    <Tappable
      aria-label={`${subject}: ${value}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      flexShrink={flexShrink}
      gap={2}
      pl={12}
      pr={8}
      radius="pill"
      {...FLOATING_SURFACE}>
      <HeavySmallText numberOfLines={1} flexShrink={1}>
        {value}
      </HeavySmallText>
      <Icon name="chevron-down" size={14} color="text.secondary" />
    </Tappable>
  );
}

export function SatellitePill(): ReactNode {
  const {chooseSatellite} = useViewer();
  const {satellite, view} = useAllowedChoices();
  function choose(other: Satellite): void {
    if (!view.satellites.includes(other)) notify('info', `GOES-${SATELLITES[other].name} can’t see ${view.name}, so this is its CONUS view.`);
    chooseSatellite(other);
  }
  return <Segments label="Satellite" choices={SATELLITE_CHOICES} value={satellite} onChange={choose} bg="page.floating" height={44} borderWidth={1} borderColor="rule" />;
}

export function ViewPill(): ReactNode {
  const navigation = useNavigation();
  const openPicker = (): void => navigation.navigate('viewPicker');
  const {view, bbox} = useAllowedChoices();
  const region = useCustomRegions().find(candidate => shallow(candidate.bbox, bbox));
  return <PickerPill subject="View" value={region?.name ?? view.name} onPress={openPicker} />;
}

export function ProductPill({pane}: {pane: number}): ReactNode {
  const navigation = useNavigation();
  const {panes} = useAllowedChoices();
  const {name} = findProduct(panes[pane].productId) ?? DEFAULT_PRODUCT;
  const openPicker = (): void => navigation.navigate('productPicker', {pane});
  return <PickerPill subject={panes.length > 1 ? `Product of pane ${pane + 1}` : 'Product'} value={name} onPress={openPicker} />;
}
