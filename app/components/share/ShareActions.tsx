import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {Box, Column, Row, Spinner} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import type {JobControls, ShareJob, ShareProgress} from '@skyperch/app/field/useShareJob';
import type {PreparedShare, ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {formatNumber} from '@skyperch/domain/units';
import {useKeepAwake} from 'expo-keep-awake';
import type {ReactNode} from 'react';

interface ShareActionsProps {
  format: ShareFormat;
  job: ShareJob;
  createFile: (controls: JobControls) => Promise<ShareFile>;
}

function formatFileSize(byteCount: number): string {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} kB` : `${formatNumber(byteCount / 1e6, 1)} MB`;
}

async function deliverShare(share: PreparedShare): Promise<void> {
  try {
    await share.deliver();
  } catch {
    notify('error', 'The share sheet didn’t open. Try again.');
  }
}

function JobProgress({progress: {label, fraction}, onCancel}: {progress: ShareProgress; onCancel: () => void}): ReactNode {
  // A phone suspends the map page and the upload when its screen locks.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <Row gap={12}>
      {percent === undefined && <Spinner />}
      <Column role="progressbar" accessible aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} flex={1} gap={6}>
        <BoldSmallText>{label}…</BoldSmallText>
        {percent !== undefined && (
          <Box height={6} radius="pill" bg="surface.pressed" overflow="hidden">
            <Box width={`${percent}%`} height="100%" bg="accent" />
          </Box>
        )}
      </Column>
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </Row>
  );
}

/** A picture is delivered with one tap. A loop is made first, so that the user sees its size before sending it. */
export function ShareActions({format, job, createFile}: ShareActionsProps): ReactNode {
  const {state} = job;

  async function sharePicture(): Promise<void> {
    const share = await job.start(createFile);
    if (!share) return;
    job.reset();
    await deliverShare(share);
  }

  if (state.status === 'running') return <JobProgress progress={state.progress} onCancel={job.reset} />;

  if (format === 'still') {
    const handleSharePress = (): void => void sharePicture();
    return <Button kind="primary" icon="share-outline" label="Share picture" onPress={handleSharePress} />;
  }

  const formatName = format.toUpperCase();
  if (state.status === 'idle') {
    const handleMakePress = (): void => void job.start(createFile);
    return <Button kind="primary" icon="film-outline" label={`Make ${formatName}`} onPress={handleMakePress} />;
  }

  const verb = state.share.delivery === 'download' ? 'Download' : 'Share';
  const handleDeliverPress = (): void => void deliverShare(state.share);
  return (
    <Row gap={8}>
      <Button kind="quiet" label="Redo" onPress={job.reset} />
      <Button kind="primary" label={`${verb} ${formatName} · ${formatFileSize(state.share.byteCount)}`} onPress={handleDeliverPress} flex={1} />
    </Row>
  );
}
