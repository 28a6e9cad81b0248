import {notify} from '@skyperch/app/components/content/Notices';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useMapEvent} from '@skyperch/app/map/useMap';
import type {ArchivePage, ViewerSession} from '@skyperch/app/stores/viewerSession';
import {pageAfter, pageBefore} from '@skyperch/app/viewer/archivePages';
import {framesQuery} from '@skyperch/app/viewer/framesQuery';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {Frame, FrameList} from '@skyperch/domain/frames';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

export interface Stepping {
  stepBack: () => void;
  stepForward: () => void;
}

interface Destination {
  scanTime: string | null;
  page: ArchivePage | null;
}

/** Steps through the loop, and past its ends into the archive and back out. */
export function useStepping(): Stepping {
  const {api, clock, queryClient, viewer} = useRuntime();
  const choices = useAllowedChoices();
  const [{frames, list}] = useLoops();

  // The page answers a seek a moment later, and a quick second step has to count from the first.
  const answeredSeek = useRef<ViewerSession['seek']>(null);
  useMapEvent(viewer.map, 'frameShown', ({scanTime}) => {
    const {seek, playing} = viewer.session.getState();
    if (playing || seek.scanTime === scanTime) answeredSeek.current = seek;
  });

  async function fetchPage(page: ArchivePage | null): Promise<Frame[]> {
    return (await queryClient.fetchQuery({...framesQuery(api, choices, choices.panes[0], page), networkMode: 'always'})).frames;
  }

  async function findOlder(frameList: FrameList): Promise<Destination | null> {
    const page = pageBefore(frames[0].scanTime, frameList);
    if (!page) return null;
    const newest = (await fetchPage(page)).at(-1);
    if (!newest) notify('info', 'There are no earlier scans.');
    return newest ? {page, scanTime: newest.scanTime} : null;
  }

  async function findNewer(): Promise<Destination> {
    const {scanTime} = frames[frames.length - 1];
    const live = await fetchPage(null);
    const page = live.some(frame => frame.scanTime <= scanTime) ? null : pageAfter(scanTime, choices.loopHours, clock.now());
    const newer = (await fetchPage(page)).filter(frame => frame.scanTime > scanTime);
    const reachesLive = newer.length === 0 || newer.at(-1)?.scanTime === live.at(-1)?.scanTime;
    return {page: reachesLive ? null : page, scanTime: newer.at(0)?.scanTime ?? null};
  }

  const pageTurn = useMutation({
    mutationFn: async (find: () => Promise<Destination | null>) => {
      const before = viewer.session.getState();
      const destination = await find();
      // Whatever the user did during the wait comes first.
      if (destination && viewer.session.getState() === before) viewer.showFrame(destination.scanTime, destination.page);
    },
    onError: error => notify('error', error.message),
  });

  function step(direction: -1 | 1): void {
    if (!list || frames.length === 0) return;
    const {seek, archivePage} = viewer.session.getState();
    const {scanTime: shownTime, loadStates} = viewer.map.status.getState();
    const from = (seek === answeredSeek.current ? shownTime : seek.scanTime) ?? frames[frames.length - 1].scanTime;
    const playable = frames.filter(frame => loadStates[frame.scanTime] !== 'failed');
    const next = direction > 0 ? playable.find(frame => frame.scanTime > from) : playable.findLast(frame => frame.scanTime < from);

    if (next) return viewer.showFrame(next.scanTime);
    if (direction > 0 && !archivePage) return viewer.showFrame(playable.at(0)?.scanTime ?? null);
    viewer.setPlaying(false);
    pageTurn.mutate(direction > 0 ? findNewer : () => findOlder(list));
  }

  return {stepBack: () => step(-1), stepForward: () => step(1)};
}
