import {Segments, type Choice} from '@skyperch/app/components/content/Choices';
import {Toggle} from '@skyperch/app/components/content/Toggle';
import {Box, Column} from '@skyperch/app/components/core';
import {ShareActions} from '@skyperch/app/components/share/ShareActions';
import {ShareDetails} from '@skyperch/app/components/share/ShareDetails';
import {SharePreview} from '@skyperch/app/components/share/SharePreview';
import {MapNotice} from '@skyperch/app/components/viewer/MapNotice';
import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import type {ShareFormState} from '@skyperch/app/field/useShareForm';
import {useSharePreview} from '@skyperch/app/field/useSharePreview';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';

const FORMAT_CHOICES: Choice<ShareFormat>[] = [
  {value: 'still', label: 'Picture'},
  {value: 'gif', label: 'GIF'},
  {value: 'mp4', label: 'MP4'},
];

/** A window at least this tall has room for a full-width preview above the details. */
const MIN_STACKED_HEIGHT = 800;
const PREVIEW_HEIGHT_FRACTION = 0.33;

function VideoNotice(): ReactNode {
  const [{isOffline}] = useLoops();
  const {centerIsLocation} = useAllowedChoices();
  if (isOffline) return <MapNotice icon="cloud-offline-outline" message="An MP4 needs a connection. A GIF is made on this device." bg="warning.tint" borderWidth={0} />;
  if (!centerIsLocation) return null;
  return (
    <MapNotice icon="shield-checkmark-outline" message="To keep your location private, the MP4 shows the whole view. A GIF keeps your crop." bg="warning.tint" borderWidth={0} />
  );
}

export function ShareForm({form}: {form: ShareFormState}): ReactNode {
  const {format, composer, job, changeFormat, changeWithDrawings} = form;
  const hasDrawings = useStore(useRuntime().field.drawingStore, state => state.drawings.length > 0);
  const preview = useSharePreview(composer, format, job.state.status === 'idle');
  const gifUri = format === 'gif' && job.state.status === 'ready' ? job.state.share.uri : undefined;
  const {height} = useWindowDimensions();
  const isSidePanel = useSidePanelLayout();
  const aspectRatio = preview.image?.aspectRatio ?? 1;
  const isStacked = height >= MIN_STACKED_HEIGHT && (isSidePanel || aspectRatio > 1);
  // Placed on the side where the sheet grows, so that the buttons do not move when it appears.
  const notice = format === 'mp4' && <VideoNotice />;

  return (
    <Column gap={12} p={16}>
      <Box flexDirection={isStacked ? 'column' : 'row'} gap={16}>
        <SharePreview
          uri={gifUri ?? preview.image?.uri}
          hasFailed={preview.hasFailed}
          width={isStacked ? '100%' : '38%'}
          aspectRatio={aspectRatio}
          maxHeight={height * PREVIEW_HEIGHT_FRACTION}
          alignSelf="center"
        />
        <Column flex={isStacked ? undefined : 1} justifyContent="center">
          <ShareDetails title={composer.title} format={format} />
          {hasDrawings && <Toggle label="Drawings" value={composer.withDrawings} onChange={changeWithDrawings} px={0} />}
        </Column>
      </Box>
      {!isSidePanel && notice}
      <Segments label="Format" choices={FORMAT_CHOICES} value={format} onChange={changeFormat} />
      <ShareActions format={format} job={job} createFile={composer.createFile[format]} />
      {isSidePanel && notice}
    </Column>
  );
}
