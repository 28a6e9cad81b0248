import {Column, type BoxProps} from '@skyperch/app/components/core';
import {READABLE_WIDTH} from '@skyperch/app/theme/shapes';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The body of a list or form screen: a column of readable width that stays clear of the insets and the keyboard. */
export function ScrollingPage(props: BoxProps): ReactNode {
  const {left, right, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1, paddingLeft: left, paddingRight: right, paddingBottom: bottom}}>
      <Column flexGrow={1} width="100%" maxWidth={READABLE_WIDTH} alignSelf="center" {...props} />
    </ScrollView>
  );
}
