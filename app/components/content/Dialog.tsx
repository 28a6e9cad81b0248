import {Centered, Column} from '@skyperch/app/components/core';
import {TitleText} from '@skyperch/app/components/text';
import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_HEIGHT_FOR_TITLE_AND_ACTIONS = 280;

interface DialogProps {
  title: string;
  /** Buttons, which stay in view while the children scroll. */
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({title, actions, onClose, children}: DialogProps): ReactNode {
  const {top, bottom} = useSafeAreaInsets();
  const [availableSize, handleLayout] = useMeasuredSize(useWindowDimensions());
  // In landscape, the keyboard leaves room for the text field only, so the actions scroll with it.
  const isCompact = availableSize.height < MIN_HEIGHT_FOR_TITLE_AND_ACTIONS;
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <Centered flex={1} px={16} pt={top + 16} pb={bottom + 16} bg="scrim" onLayout={handleLayout} onAccessibilityEscape={onClose}>
          <Column width="100%" maxWidth={360} maxHeight="100%" gap={16} p={isCompact ? 12 : 24} radius="dialog" bg="surface.raised" borderWidth={1} borderColor="rule">
            {!isCompact && <TitleText role="heading">{title}</TitleText>}
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Column gap={12}>
                {children}
                {isCompact && actions}
              </Column>
            </ScrollView>
            {!isCompact && <Column gap={8}>{actions}</Column>}
          </Column>
        </Centered>
      </KeyboardAvoidingView>
    </Modal>
  );
}
