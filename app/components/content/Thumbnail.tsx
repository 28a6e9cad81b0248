import {Centered, Icon, type BoxProps} from '@skyperch/app/components/core';
import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

const FADE_MILLISECONDS = 150;

/** A decorative square of imagery, with a placeholder until `uri` has loaded. */
export function Thumbnail({uri, size, ...props}: BoxProps & {uri: string | undefined; size: number}): ReactNode {
  return (
    <Centered aria-hidden width={size} height={size} radius="button" overflow="hidden" bg="surface.raised" {...props}>
      <Icon name="earth-outline" color="border" />
      {uri ? <Image source={uri} alt="" transition={FADE_MILLISECONDS} style={StyleSheet.absoluteFill} /> : null}
    </Centered>
  );
}
