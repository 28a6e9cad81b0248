import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {SyncStatusLine} from '@skyperch/app/components/account/SyncStatusLine';
import {Box, Column, Row} from '@skyperch/app/components/core';
import {AddFavoriteButton} from '@skyperch/app/components/favorites/AddFavoriteButton';
import {SmallText, TitleText} from '@skyperch/app/components/text';
import {READABLE_WIDTH} from '@skyperch/app/theme/shapes';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export function FavoritesToolbar({favoriteCount}: {favoriteCount: number}): ReactNode {
  const {user, tier} = useAccountStatus();
  const {left, right} = useSafeAreaInsets();
  return (
    <Box pl={left} pr={right}>
      <Row width="100%" maxWidth={READABLE_WIDTH} alignSelf="center" gap={12} px={16} py={12}>
        <Column flex={1}>
          <Row gap={6} alignItems="baseline">
            <TitleText>{`${favoriteCount}/${TIER_LIMITS[tier].favorites}`}</TitleText>
            <SmallText color="text.secondary">saved</SmallText>
          </Row>
          {user ? <SyncStatusLine /> : <SmallText color="text.secondary">Kept on this device</SmallText>}
        </Column>
        <AddFavoriteButton />
      </Row>
    </Box>
  );
}
