import {Centered, Icon, type BoxProps} from '@skyperch/app/components/core';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import type {ReactNode} from 'react';
import Sortable, {type SortableGridProps} from 'react-native-sortables';

type SortableListProps<Item> = Pick<SortableGridProps<Item>, 'data' | 'keyExtractor' | 'renderItem' | 'rowGap' | 'scrollableRef' | 'onDragEnd'>;

export function DragHandle(props: BoxProps): ReactNode {
  return (
    <Sortable.Handle>
      <Centered testID="drag-handle" width={TOUCH_TARGET} height={TOUCH_TARGET} {...props}>
        <Icon name="reorder-three-outline" color="text.faint" />
      </Centered>
    </Sortable.Handle>
  );
}

/** A single column of items that are reordered by their `DragHandle`. */
export function SortableList<Item>(props: SortableListProps<Item>): ReactNode {
  return (
    <Sortable.Grid
      columns={1}
      customHandle
      dragActivationDelay={0}
      // With the default of 5 pt, a fast drag is cancelled before the first frame activates it.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      overDrag="vertical"
      {...props}
    />
  );
}
