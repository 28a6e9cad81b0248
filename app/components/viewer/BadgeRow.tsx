import {Icon, Row, Tappable} from '@skyperch/app/components/core';
import {HeavyCaptionText, HeavySmallText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useAllowedChoices, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

/** Every way in which the picture is not plain live imagery, and the way back from the archive. */
export function BadgeRow(): ReactNode {
  const {dataBadge, viewer} = useRuntime();
  const [dataSaver] = useSetting('dataSaver');
  const {parallax} = useAllowedChoices();
  const isArchive = useViewerSession('archivePage') !== null;
  const badges = [dataBadge, isArchive && 'Archive', parallax && 'Parallax corrected', dataSaver && 'Data Saver'].filter(badge => typeof badge === 'string');
  return (
    <Row pointerEvents="box-none" alignItems="flex-end" flexWrap="wrap" gap={4}>
      {badges.map(badge => (
        <HeavyCaptionText key={badge} color="warning" px={10} py={4} radius="pill" bg="page.floating">
          {badge}
        </HeavyCaptionText>
      ))}
      {isArchive && (
        <Tappable onPress={viewer.goLive} flexDirection="row" alignItems="center" gap={8} ml="auto" px={16} radius="pill" bg="accent.fill" pressedBg="accent.pressed">
          <Icon name="radio-outline" size={18} color="text.onFill" />
          <HeavySmallText color="text.onFill">Back to live</HeavySmallText>
        </Tappable>
      )}
    </Row>
  );
}
