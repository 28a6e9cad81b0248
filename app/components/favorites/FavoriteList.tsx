import {DragHandle, SortableList} from '@skyperch/app/components/content/SortableList';
import {Column} from '@skyperch/app/components/core';
import {FavoriteCard} from '@skyperch/app/components/favorites/FavoriteCard';
import {LimitNotice} from '@skyperch/app/components/favorites/LimitNotice';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {FavoriteItem, FavoriteItems} from '@skyperch/app/sync/useFavorites';
import {READABLE_WIDTH} from '@skyperch/app/theme/shapes';
import {type ReactNode, useCallback} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type SortableGridDragEndParams, type SortableGridRenderItem} from 'react-native-sortables';

const getItemKey = (item: FavoriteItem): string => item.favorite.id;

export function FavoriteList({countedItems, deviceOnlyItems}: FavoriteItems): ReactNode {
  const {records} = useRuntime();
  const {left, right} = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const hasReadOnlyItems = countedItems.some(item => item.status === 'readOnly');
  const isSortable = countedItems.length > 1;

  const renderItem = useCallback<SortableGridRenderItem<FavoriteItem>>(
    ({item}) => <FavoriteCard item={item} showsStatus={hasReadOnlyItems} dragHandle={isSortable && <DragHandle />} />,
    [hasReadOnlyItems, isSortable],
  );

  function handleDragEnd({key, fromIndex, toIndex}: SortableGridDragEndParams<FavoriteItem>): void {
    if (toIndex !== fromIndex) records.moveFavorite(key, toIndex);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={{paddingLeft: left, paddingRight: right}}>
      <Column width="100%" maxWidth={READABLE_WIDTH} alignSelf="center" gap={8} px={16} pb={16}>
        {hasReadOnlyItems && <LimitNotice message="Pro has ended, and nothing was deleted. Tap a favorite to make it your active one." />}
        <SortableList data={countedItems} keyExtractor={getItemKey} renderItem={renderItem} rowGap={8} scrollableRef={scrollViewRef} onDragEnd={handleDragEnd} />
        {deviceOnlyItems.length > 0 && <LimitNotice message="Your account is full. What’s below will sync as soon as there is room." />}
        {deviceOnlyItems.map(item => (
          <FavoriteCard key={item.favorite.id} item={item} showsStatus />
        ))}
      </Column>
    </Animated.ScrollView>
  );
}
