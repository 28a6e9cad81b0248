import {Box, Column} from '@skyperch/app/components/core';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const SIDE_PANEL_WIDTH = 320;

interface EditorLayoutProps {
  map: ReactNode;
  nameField: ReactNode;
  actions: ReactNode;
}

/** The name field is at the top in both layouts, where the keyboard cannot cover it. `map` keeps its position in the tree, so rotation does not reload it. */
export function EditorLayout({map, nameField, actions}: EditorLayoutProps): ReactNode {
  const {right, bottom} = useSafeAreaInsets();
  const hasSidePanel = useSidePanelLayout();
  return (
    <Box flex={1} flexDirection={hasSidePanel ? 'row' : 'column'} bg="surface">
      {!hasSidePanel && (
        <Box px={16} py={12}>
          {nameField}
        </Box>
      )}
      {map}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={{flexGrow: 0}}>
        <Column width={hasSidePanel ? SIDE_PANEL_WIDTH + right : undefined} gap={12} pt={12} pl={16} pr={16 + right} pb={12 + bottom}>
          {hasSidePanel && nameField}
          {actions}
        </Column>
      </ScrollView>
    </Box>
  );
}
