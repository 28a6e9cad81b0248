import {usePaneLoop, type PaneLoop} from '@skyperch/app/viewer/usePaneLoop';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {Frame} from '@skyperch/domain/frames';
import {createContext, use, useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';

const LoopsContext = createContext<PaneLoop[]>([]);

export function LoopsProvider({children}: {children: ReactNode}): ReactNode {
  const paneCount = useAllowedChoices().panes.length;
  const [first, second, third, fourth] = [usePaneLoop(0), usePaneLoop(1), usePaneLoop(2), usePaneLoop(3)];
  const loops = useMemo(() => [first, second, third, fourth].slice(0, paneCount), [first, second, third, fourth, paneCount]);
  return <LoopsContext value={loops}>{children}</LoopsContext>;
}

/** The loop of each pane on screen. The first sets the times that are played. */
export function useLoops(): PaneLoop[] {
  return use(LoopsContext);
}

/** The frame that a pane shows. The caller renders again with every step of the loop, so keep it small. */
export function useShownFrame(pane: number = 0): Frame | undefined {
  const scanTime = useStore(useViewer().map.status, status => status.paneTimes.at(pane));
  return useLoops()
    .at(pane)
    ?.frames.find(frame => frame.scanTime === scanTime);
}
