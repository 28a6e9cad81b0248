import {useNavigation} from '@react-navigation/native';
import {useProGate, useTier} from '@skyperch/app/accounts/useTier';
import {ProLock} from '@skyperch/app/components/content/ProLock';
import {Box, Column, Icon, Row, Tappable} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import {ToolArt} from '@skyperch/app/components/tools/ToolArt';
import {TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

const ART_SIZE = 88;

export function ToolCard({tool}: {tool: ToolName}): ReactNode {
  const navigation = useNavigation();
  const {startMode} = useViewer();
  const runWithPro = useProGate();
  const isLocked = useTier() !== 'pro';
  const {title, description} = TOOL_TEXT[tool];

  function openTool(): void {
    runWithPro(() => {
      startMode(tool);
      navigation.navigate('tabs', {screen: 'viewer'});
    }, `${title} is a Pro tool.`);
  }

  return (
    <Tappable onPress={openTool} flexDirection="row" alignItems="center" gap={12} p={12} {...CARD_SURFACE}>
      <Box radius="button" overflow="hidden">
        <ToolArt tool={tool} size={ART_SIZE} />
      </Box>
      <Column flex={1} gap={2}>
        <Row gap={8}>
          <HeavyBodyText flex={1}>{title}</HeavyBodyText>
          {isLocked ? <ProLock /> : <Icon name="chevron-forward" size={16} color="text.faint" />}
        </Row>
        <SmallText color="text.secondary">{description}</SmallText>
      </Column>
    </Tappable>
  );
}
