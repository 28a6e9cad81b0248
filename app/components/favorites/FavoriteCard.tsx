import {useNavigation} from '@react-navigation/native';
import {useTier} from '@skyperch/app/accounts/useTier';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Thumbnail} from '@skyperch/app/components/content/Thumbnail';
import {Column, Icon, type IconName, Row, Tappable} from '@skyperch/app/components/core';
import {FavoriteOptions} from '@skyperch/app/components/favorites/FavoriteOptions';
import {CaptionText, HeavyBodyText, HeavyCaptionText, SmallText} from '@skyperch/app/components/text';
import {describeImagery, describeSetup} from '@skyperch/app/content/favorites';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {restoreFavorite} from '@skyperch/app/sync/favoriteActions';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import {useFavoriteThumbnail} from '@skyperch/app/sync/useFavoriteThumbnail';
import type {FavoriteItem, FavoriteStatus} from '@skyperch/app/sync/useFavorites';
import type {ColorToken} from '@skyperch/app/theme/colors';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import {findView} from '@skyperch/domain/views/catalog';
import type {ReactNode} from 'react';

const THUMBNAIL_SIZE = 80;

const BADGES: Record<FavoriteStatus | 'lockedView', {icon: IconName; color: ColorToken; label: string}> = {
  active: {icon: 'checkmark-circle', color: 'success', label: 'Active'},
  readOnly: {icon: 'lock-closed', color: 'warning', label: 'Read-only'},
  deviceOnly: {icon: 'phone-portrait-outline', color: 'warning', label: 'On this device only'},
  lockedView: {icon: 'lock-closed', color: 'warning', label: 'Opens CONUS without Pro'},
};

function FavoriteBadge({kind}: {kind: keyof typeof BADGES}): ReactNode {
  const {icon, color, label} = BADGES[kind];
  return (
    <Row gap={4} mt={4}>
      <Icon name={icon} size={12} color={color} />
      <HeavyCaptionText color={color} flexShrink={1}>
        {label}
      </HeavyCaptionText>
    </Row>
  );
}

interface FavoriteCardProps {
  item: FavoriteItem;
  showsStatus: boolean;
  dragHandle?: ReactNode;
}

export function FavoriteCard({item, showsStatus, dragHandle}: FavoriteCardProps): ReactNode {
  const {favorite, status} = item;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const imageryText = describeImagery(favorite, useCustomRegions());
  const hasLockedView = useTier() === 'free' && findView(favorite.viewId, favorite.bbox)?.tier === 'pro';
  const thumbnailUri = useFavoriteThumbnail(favorite);
  const options = useDisclosure();
  const toggleOptions = options.isOpen ? options.close : options.open;

  function openFavorite(): void {
    restoreFavorite(runtime, favorite);
    navigation.navigate('tabs', {screen: 'viewer'});
  }

  return (
    <Column testID="favorite-card" {...CARD_SURFACE} overflow="hidden">
      <Row>
        <Tappable onPress={status === 'readOnly' ? toggleOptions : openFavorite} flex={1} flexDirection="row" alignItems="center" gap={12} p={8} pr={0}>
          <Thumbnail uri={thumbnailUri} size={THUMBNAIL_SIZE} opacity={status === 'readOnly' ? 0.5 : 1} />
          <Column flex={1}>
            <HeavyBodyText numberOfLines={2}>{favorite.name}</HeavyBodyText>
            {imageryText !== favorite.name && <SmallText color="text.secondary">{imageryText}</SmallText>}
            <CaptionText color="text.faint">{describeSetup(favorite)}</CaptionText>
            {showsStatus && <FavoriteBadge kind={status} />}
            {hasLockedView && status !== 'readOnly' && <FavoriteBadge kind="lockedView" />}
          </Column>
        </Tappable>
        <Column>
          <IconButton
            icon={options.isOpen ? 'chevron-up' : 'ellipsis-horizontal'}
            size={20}
            color="accent"
            label={`Options for ${favorite.name}`}
            aria-expanded={options.isOpen}
            onPress={toggleOptions}
          />
          {dragHandle}
        </Column>
      </Row>
      {options.isOpen && <FavoriteOptions {...item} />}
    </Column>
  );
}
