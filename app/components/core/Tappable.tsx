import {splitLayoutProps, type LayoutProps} from '@skyperch/app/components/core/layoutProps';
import {COLORS, type ColorToken} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type PressableStateCallbackType, type StyleProp, type ViewStyle} from 'react-native';

export type TappableProps = LayoutProps & Omit<PressableProps, 'style' | 'children'> & {pressedBg?: ColorToken; children?: ReactNode};

/** The base of every control: a button of at least a thumb's size that shows when it is pressed. */
export function Tappable({pressedBg, ...props}: TappableProps): ReactNode {
  const [layout, pressableProps] = splitLayoutProps(props);
  const style = ({hovered, pressed}: PressableStateCallbackType): StyleProp<ViewStyle> => [
    {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center'},
    layout,
    hovered && {backgroundColor: COLORS[pressedBg ?? 'surface.hovered']},
    pressed && {backgroundColor: COLORS[pressedBg ?? 'surface.pressed']},
    props.disabled && {opacity: 0.45},
  ];
  return <Pressable role="button" {...pressableProps} style={style} />;
}
