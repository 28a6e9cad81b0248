import {Centered, Column, Icon} from '@skyperch/app/components/core';
import {FavoriteCard} from '@skyperch/app/components/favorites/FavoriteCard';
import {LimitNotice} from '@skyperch/app/components/favorites/LimitNotice';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {FavoriteItem, FavoriteItems} from '@skyperch/app/sync/useFavorites';
import {READABLE_WIDTH, TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {type ReactNode, useCallback} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Sortable, {type SortableGridDragEndParams, type SortableGridRenderItem} from 'react-native-sortables';

const getItemKey = (item: FavoriteItem): string => item.favorite.id;

function DragHandle(): ReactNode {
  return (
    <Sortable.Handle>
      <Centered testID="drag-handle" width={TOUCH_TARGET} height={TOUCH_TARGET}>
        <Icon name="reorder-two-outline" color="text.faint" />
      </Centered>
    </Sortable.Handle>
  );
}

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
        <Sortable.Grid
          data={countedItems}
          keyExtractor={getItemKey}
          renderItem={renderItem}
          columns={1}
          rowGap={8}
          customHandle
          dragActivationDelay={0}
          // With the default of 5 pt, a fast drag is cancelled before the first frame activates it.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          onDragEnd={handleDragEnd}
        />
        {deviceOnlyItems.length > 0 && <LimitNotice message="Your account is full. What’s below will sync as soon as there is room." />}
        {deviceOnlyItems.map(item => (
          <FavoriteCard key={item.favorite.id} item={item} showsStatus />
        ))}
      </Column>
    </Animated.ScrollView>
  );
}
