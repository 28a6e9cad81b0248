import {Box, Column, Row} from '@skyperch/app/components/core';
import {BoldBodyText, BoldSmallText, CaptionText} from '@skyperch/app/components/text';
import type {CaptionedStill, CaptureStill} from '@skyperch/app/field/useShareComposer';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {Image} from 'expo-image';
import {useRef, useState, type ReactNode} from 'react';
import type {View} from 'react-native';

const OFFSCREEN_LEFT = -10_000;

interface CaptureRequest {
  id: number;
  still: CaptionedStill;
  resolve: (jpeg: string) => void;
  reject: (error: Error) => void;
}

function Caption({title, timeLine}: CaptionedStill): ReactNode {
  return (
    <Row alignItems="flex-start" gap={12} px={12} py={6}>
      <Column flex={1}>
        <BoldBodyText allowFontScaling={false}>{title}</BoldBodyText>
        <BoldSmallText allowFontScaling={false} color="text.secondary">
          {timeLine}
        </BoldSmallText>
      </Column>
      <Column alignItems="flex-end" gap={4}>
        <BoldSmallText allowFontScaling={false} color="accent">
          Skyperch
        </BoldSmallText>
        <CaptionText allowFontScaling={false} color="text.secondary">
          Data: NOAA
        </CaptionText>
      </Column>
    </Row>
  );
}

/** Lays out the still off screen, and captures it once its image is displayed. */
function OffscreenStill({request: {still, resolve, reject}}: {request: CaptureRequest}): ReactNode {
  const {device} = useRuntime();
  const viewRef = useRef<View>(null);
  const width = still.width / still.pixelRatio;
  const height = still.height / still.pixelRatio;
  const rejectCapture = (): void => reject(new Error('The picture couldn’t be made. Try again.'));
  const startCapture = (): void => void device.captureView(viewRef).then(resolve, rejectCapture);
  return (
    <Box aria-hidden pointerEvents="none" position="absolute" top={0} left={OFFSCREEN_LEFT}>
      <Box ref={viewRef} collapsable={false} width={Math.round(width)} bg="page">
        <Image
          testID="still-image"
          source={{uri: `data:image/jpeg;base64,${still.jpeg}`}}
          cachePolicy="none"
          loading="eager"
          style={{width: '100%', height: Math.round(height)}}
          onDisplay={startCapture}
          onError={rejectCapture}
        />
        <Caption {...still} />
      </Box>
    </Box>
  );
}

/** The caller must render `captureView` for `captureStill` to settle. */
export function useStillCapture(): {captureStill: CaptureStill; captureView: ReactNode} {
  const [request, setRequest] = useState<CaptureRequest>();
  const nextIdRef = useRef(1);

  async function captureStill(still: CaptionedStill): Promise<string> {
    const id = nextIdRef.current++;
    try {
      return await new Promise((resolve, reject) => setRequest({id, still, resolve, reject}));
    } finally {
      setRequest(current => (current?.id === id ? undefined : current));
    }
  }

  return {captureStill, captureView: request && <OffscreenStill key={request.id} request={request} />};
}
