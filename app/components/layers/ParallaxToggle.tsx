import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Toggle} from '@skyperch/app/components/content/Toggle';
import {Row} from '@skyperch/app/components/core';
import {PARALLAX_TEXT} from '@skyperch/app/content/parallax';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

export function ParallaxToggle(): ReactNode {
  const {choose} = useViewer();
  const {parallax} = useAllowedChoices();
  const setParallax = (isEnabled: boolean): void => choose({parallax: isEnabled});
  return (
    <Row pr={4}>
      <Toggle flex={1} pr={4} label={PARALLAX_TEXT.title} detail={PARALLAX_TEXT.summary} value={parallax} onChange={setParallax} />
      <InfoButton title={PARALLAX_TEXT.title} text={PARALLAX_TEXT.explanation} />
    </Row>
  );
}
