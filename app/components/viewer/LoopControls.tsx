import {useIsFocused} from '@react-navigation/native';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Row, Tappable} from '@skyperch/app/components/core';
import {CaptionText, HeavyCaptionText} from '@skyperch/app/components/text';
import {LoopTicks} from '@skyperch/app/components/viewer/LoopTicks';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useStepping} from '@skyperch/app/viewer/useStepping';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {useEffect, type ReactNode} from 'react';

function LoopSummary(): ReactNode {
  const {openSheet} = useViewer();
  const {loopFrames, loopHours} = useAllowedChoices();
  const [fps] = useSetting('fps');
  const count = useLoops()[0].frames.length || loopFrames;
  const countText = `${count} ${count === 1 ? 'frame' : 'frames'}`;
  const paceText = loopHours > 0 ? `${loopHours} h · ${fps} fps` : `${fps} fps`;
  const open = (): void => openSheet('loop');
  return (
    <Tappable aria-label={`Loop settings: ${countText}, ${paceText}`} onPress={open} alignItems="center" pl={8} pr={14} radius="pill">
      <HeavyCaptionText color="accent">{countText}</HeavyCaptionText>
      <CaptionText color="text.secondary">{paceText}</CaptionText>
    </Tappable>
  );
}

export function LoopControls(): ReactNode {
  const {device, viewer} = useRuntime();
  const playing = useViewerSession('playing');
  const isFocused = useIsFocused();
  const {stepBack, stepForward} = useStepping();
  const togglePlaying = (): void => viewer.setPlaying(!playing);
  useEffect(() => (isFocused ? device.addShortcuts({' ': togglePlaying, ArrowLeft: stepBack, ArrowRight: stepForward}) : undefined));

  return (
    <Row role="group" aria-label="Loop controls" flex={1} radius="pill" {...FLOATING_SURFACE}>
      <IconButton icon="play-skip-back" size={18} label="Step back" onPress={stepBack} />
      <IconButton icon={playing ? 'pause' : 'play'} size={26} label={playing ? 'Pause' : 'Play'} onPress={togglePlaying} />
      <IconButton icon="play-skip-forward" size={18} label="Step forward" onPress={stepForward} />
      <LoopTicks stepBack={stepBack} stepForward={stepForward} />
      <LoopSummary />
    </Row>
  );
}
