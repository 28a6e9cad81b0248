import {Centered, Spinner, type BoxProps} from '@skyperch/app/components/core';
import {CaptionText} from '@skyperch/app/components/text';
import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

interface SharePreviewProps extends BoxProps {
  uri?: string;
  hasFailed: boolean;
}

export function SharePreview({uri, hasFailed, ...props}: SharePreviewProps): ReactNode {
  const placeholder = hasFailed ? <CaptionText color="text.secondary">No preview</CaptionText> : <Spinner label="Drawing the preview" />;
  return (
    <Centered radius="card" bg="page" borderWidth={1} borderColor="rule" overflow="hidden" {...props}>
      {uri ? <Image source={{uri}} accessible accessibilityLabel="Preview" contentFit="contain" cachePolicy="none" style={StyleSheet.absoluteFill} /> : placeholder}
    </Centered>
  );
}
