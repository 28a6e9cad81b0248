import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useResumeAfterUpgrade} from '@skyperch/app/accounts/useResumeAfterUpgrade';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {Box, Column} from '@skyperch/app/components/core';
import {PurchasePanel} from '@skyperch/app/components/paywall/PurchasePanel';
import {TierComparison} from '@skyperch/app/components/paywall/TierComparison';
import {BodyText, ReadoutText} from '@skyperch/app/components/text';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import type {StackRoutes} from '@skyperch/app/routes';
import {useSyncOnFocus} from '@skyperch/app/sync/useSync';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const TWO_COLUMN_WIDTH = 880;
const PURCHASE_COLUMN_WIDTH = 340;

function FeatureOverview({reason = 'Sharper views, longer loops and a forecaster’s tools.'}: {reason: string | undefined}): ReactNode {
  return (
    <Column gap={4}>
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

export function PaywallScreen({route}: NativeStackScreenProps<StackRoutes, 'paywall'>): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const hasTwoColumns = useSidePanelLayout();
  // The user may have subscribed on another device since the last sync.
  useSyncOnFocus();
  useResumeAfterUpgrade();

  if (hasTwoColumns) {
    return (
      <ScrollingPage maxWidth={TWO_COLUMN_WIDTH} flexDirection="row" alignItems="flex-start" gap={24} p={24}>
        <Box flex={1}>
          <FeatureOverview reason={route.params?.reason} />
        </Box>
        <Box width={PURCHASE_COLUMN_WIDTH} p={16} pb={4} radius="card" bg="surface" borderWidth={1} borderColor="rule">
          <PurchasePanel />
        </Box>
      </ScrollingPage>
    );
  }
  return (
    <Column flex={1}>
      <ScrollingPage p={16}>
        <FeatureOverview reason={route.params?.reason} />
      </ScrollingPage>
      <Box px={16} pt={12} pb={bottom} bg="surface" borderTopWidth={1} borderColor="rule">
        <PurchasePanel />
      </Box>
    </Column>
  );
}
