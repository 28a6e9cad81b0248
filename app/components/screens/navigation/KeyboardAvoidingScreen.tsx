import {useHeaderHeight} from '@react-navigation/elements';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform} from 'react-native';

/** An edge-to-edge Android window does not resize for the keyboard. On iOS, `ScrollingPage` adjusts its own insets. */
export function KeyboardAvoidingScreen({children}: {children: ReactNode}): ReactNode {
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView behavior={Platform.select({android: 'padding'})} keyboardVerticalOffset={headerHeight} style={{flex: 1}}>
      {children}
    </KeyboardAvoidingView>
  );
}
