import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import {useShareComposer, type CaptureStill, type ShareComposer} from '@skyperch/app/field/useShareComposer';
import {useShareJob, type ShareJob} from '@skyperch/app/field/useShareJob';
import {useState} from 'react';

export interface ShareFormState {
  format: ShareFormat;
  composer: ShareComposer;
  job: ShareJob;
  changeFormat: (format: ShareFormat) => void;
  changeWithDrawings: (withDrawings: boolean) => void;
}

/** The options of a share and its job. Changing an option resets the job. */
export function useShareForm(captureStill: CaptureStill): ShareFormState {
  const [format, setFormat] = useState<ShareFormat>('still');
  const [withDrawings, setWithDrawings] = useState(true);
  const composer = useShareComposer(withDrawings, captureStill);
  const job = useShareJob();

  function changeFormat(value: ShareFormat): void {
    if (value !== format) job.reset();
    setFormat(value);
  }

  function changeWithDrawings(value: boolean): void {
    job.reset();
    setWithDrawings(value);
  }

  return {format, composer, job, changeFormat, changeWithDrawings};
}
