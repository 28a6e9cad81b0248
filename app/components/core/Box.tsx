import {splitLayoutProps, type LayoutProps} from '@skyperch/app/components/core/layoutProps';
import type {ReactNode, Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

export type BoxProps = LayoutProps & ViewProps & {ref?: Ref<View>};

// A browser honors the two "box" values only in a compiled style sheet.
const POINTER_STYLES = StyleSheet.create({
  auto: {pointerEvents: 'auto'},
  none: {pointerEvents: 'none'},
  'box-none': {pointerEvents: 'box-none'},
  'box-only': {pointerEvents: 'box-only'},
});

/** A view laid out through props. A prop overrides `style`. */
export function Box({style, pointerEvents, ...props}: BoxProps): ReactNode {
  const [layout, viewProps] = splitLayoutProps(props);
  return <View {...viewProps} style={[style, layout, pointerEvents && POINTER_STYLES[pointerEvents]]} />;
}

export function Row(props: BoxProps): ReactNode {
  return <Box flexDirection="row" alignItems="center" {...props} />;
}

export function Column(props: BoxProps): ReactNode {
  return <Box flexDirection="column" alignItems="stretch" {...props} />;
}

export function Centered(props: BoxProps): ReactNode {
  return <Box alignItems="center" justifyContent="center" {...props} />;
}

export function Rule(props: BoxProps): ReactNode {
  return <Box height={1} bg="rule" {...props} />;
}
