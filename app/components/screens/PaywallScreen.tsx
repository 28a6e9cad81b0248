import {useResumeAfterUpgrade} from '@skyperch/app/accounts/useResumeAfterUpgrade';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {Box, Column, Row} from '@skyperch/app/components/core';
import {PurchasePanel} from '@skyperch/app/components/paywall/PurchasePanel';
import {TierComparison} from '@skyperch/app/components/paywall/TierComparison';
import {BodyText, ReadoutText} from '@skyperch/app/components/text';
import {ToolArt} from '@skyperch/app/components/tools/ToolArt';
import {TOOL_NAMES} from '@skyperch/app/content/tools';
import {useIsNarrowForText} from '@skyperch/app/hooks/useIsNarrowForText';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {useSyncOnFocus} from '@skyperch/app/sync/useSync';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

const TWO_COLUMN_WIDTH = 880;
const PURCHASE_COLUMN_WIDTH = 340;
const MIN_HEIGHT_FOR_ART = 800;
const ART_SIZE = 60;

function ToolArtRow(): ReactNode {
  return (
    <Row justifyContent="space-between" maxWidth={360} mb={12}>
      {TOOL_NAMES.map(tool => (
        <Box key={tool} radius="card" borderWidth={1} borderColor="rule" overflow="hidden">
          <ToolArt tool={tool} size={ART_SIZE} />
        </Box>
      ))}
    </Row>
  );
}

function FeatureOverview(): ReactNode {
  const {reason = 'Sharper views, longer loops and a forecaster’s tools.'} = useStore(useRuntime().account.paywallStore);
  const {height} = useWindowDimensions();
  return (
    <Column gap={4}>
      {height >= MIN_HEIGHT_FOR_ART && <ToolArtRow />}
      <ReadoutText role="heading" aria-level={2}>
        See storms up close
      </ReadoutText>
      <BodyText color="text.secondary" mb={12}>
        {reason}
      </BodyText>
      <TierComparison />
    </Column>
  );
}

export function PaywallScreen(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const hasTwoColumns = useSidePanelLayout();
  const isPanelPinned = !useIsNarrowForText();
  // The user may have subscribed on another device since the last sync.
  useSyncOnFocus();
  useResumeAfterUpgrade();

  if (hasTwoColumns) {
    return (
      <ScrollingPage maxWidth={TWO_COLUMN_WIDTH} justifyContent="center" p={24}>
        <Row alignItems="flex-start" gap={24}>
          <Box flex={1}>
            <FeatureOverview />
          </Box>
          <Box width={PURCHASE_COLUMN_WIDTH} p={16} pb={4} {...CARD_SURFACE}>
            <PurchasePanel />
          </Box>
        </Row>
      </ScrollingPage>
    );
  }
  return (
    <Column flex={1}>
      <ScrollingPage p={16} gap={16}>
        <FeatureOverview />
        {!isPanelPinned && <PurchasePanel />}
      </ScrollingPage>
      {isPanelPinned && (
        <Box px={16} pt={12} pb={bottom} bg="surface" borderTopWidth={1} borderColor="rule">
          <PurchasePanel />
        </Box>
      )}
    </Column>
  );
}
