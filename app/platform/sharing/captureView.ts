import type {RefObject} from 'react';
import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

/** Resolves to a JPEG of the view in base64. */
export type CaptureView = (viewRef: RefObject<View | null>) => Promise<string>;

export const captureView: CaptureView = viewRef => captureRef(viewRef, {format: 'jpg', quality: 0.92, result: 'base64'});
