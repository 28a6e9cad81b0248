import {notify} from '@skyperch/app/components/content/Notices';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {PreparedShare, ShareFile} from '@skyperch/app/platform/sharing/sharing';
import {useEffect, useRef, useState} from 'react';

export interface ShareProgress {
  label: string;
  /** From 0 to 1. Undefined when the duration is unknown. */
  fraction?: number;
}

export interface JobControls {
  signal: AbortSignal;
  reportProgress: (progress: ShareProgress) => void;
}

type JobState = {status: 'idle'} | {status: 'running'; progress: ShareProgress} | {status: 'ready'; share: PreparedShare};

export interface ShareJob {
  state: JobState;
  /** Resolves to undefined when the job is cancelled, or fails and shows an error toast. */
  start: (createFile: (controls: JobControls) => Promise<ShareFile>) => Promise<PreparedShare | undefined>;
  /** Cancels a running job, or discards a finished one. */
  reset: () => void;
}

/** Makes one share file at a time. Unmounting cancels it. */
export function useShareJob(): ShareJob {
  const {device} = useRuntime();
  const [state, setState] = useState<JobState>({status: 'idle'});
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset(): void {
    controllerRef.current?.abort();
    setState({status: 'idle'});
  }

  const start: ShareJob['start'] = async createFile => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    // axios throttles its progress events, so one can arrive after the job has ended.
    const reportProgress = (progress: ShareProgress): void => setState(current => (current.status === 'running' && !signal.aborted ? {status: 'running', progress} : current));

    setState({status: 'running', progress: {label: 'Waiting for the imagery'}});
    try {
      const file = await createFile({signal, reportProgress});
      if (signal.aborted) return undefined;
      const share = device.prepareShare(file);
      setState({status: 'ready', share});
      return share;
    } catch (error) {
      if (signal.aborted) return undefined;
      notify('error', error instanceof Error ? error.message : 'That couldn’t be made. Try again.');
      setState({status: 'idle'});
      return undefined;
    }
  };

  return {state, start, reset};
}
