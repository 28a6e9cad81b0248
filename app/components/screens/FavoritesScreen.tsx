import {useNavigation} from '@react-navigation/native';
import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {Button} from '@skyperch/app/components/content/Button';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {StatusView} from '@skyperch/app/components/content/StatusView';
import {Column} from '@skyperch/app/components/core';
import {FavoriteList} from '@skyperch/app/components/favorites/FavoriteList';
import {FavoritesToolbar} from '@skyperch/app/components/favorites/FavoritesToolbar';
import {useIsShortWindow} from '@skyperch/app/hooks/useIsShortWindow';
import {useFavorites} from '@skyperch/app/sync/useFavorites';
import type {ReactNode} from 'react';

function EmptyFavorites(): ReactNode {
  const navigation = useNavigation();
  const {user} = useAccountStatus();
  const isShortWindow = useIsShortWindow();
  const openSignIn = (): void => navigation.navigate('signIn');
  return (
    <ScrollingPage>
      <StatusView inline={isShortWindow} art="favorite" headline="No favorites yet" message="Set up the Viewer the way you like it, then tap its star to save it here.">
        {!user && <Button label="Sign in to sync" onPress={openSignIn} />}
      </StatusView>
    </ScrollingPage>
  );
}

export function FavoritesScreen(): ReactNode {
  const {countedItems, deviceOnlyItems} = useFavorites();
  const isEmpty = countedItems.length + deviceOnlyItems.length === 0;
  return (
    <Column flex={1}>
      <FavoritesToolbar favoriteCount={countedItems.length} />
      {isEmpty ? <EmptyFavorites /> : <FavoriteList countedItems={countedItems} deviceOnlyItems={deviceOnlyItems} />}
    </Column>
  );
}
