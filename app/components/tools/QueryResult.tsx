import {RequestStatus} from '@skyperch/app/components/content/RequestStatus';
import {Box, Centered, Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {COLORS} from '@skyperch/app/theme/colors';
import {ApiError} from '@skyperch/domain/errors';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

export function ToolMessage({message}: {message: string}): ReactNode {
  return (
    <Row role="status" gap={8} p={12} my={4} radius="card" bg="warning.tint">
      <Icon name="alert-circle-outline" size={20} color="warning" />
      <SmallText flex={1}>{message}</SmallText>
    </Row>
  );
}

export function NoImageryMessage(): ReactNode {
  return <ToolMessage message="There is no imagery on screen yet. The result will show when the loop loads." />;
}

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  /** Set to false for a result that updates many times a second, where dimming would flicker. */
  dimsPreviousData?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, or its status if it has none. */
export function QueryResult<Data>({query, dimsPreviousData = true, children}: QueryResultProps<Data>): ReactNode {
  const {data, error, isPlaceholderData, isPaused, failureCount} = query;
  if (error instanceof ApiError && ['not_found', 'invalid_request'].includes(error.code)) return <ToolMessage message={error.message} />;
  const isStalled = isPlaceholderData && (isPaused || failureCount > 0);
  if (data === undefined || isStalled) return <RequestStatus query={query} />;

  const isDimmed = dimsPreviousData && isPlaceholderData;
  return (
    <Box aria-busy={isPlaceholderData}>
      <Box opacity={isDimmed ? 0.5 : 1}>{children(data)}</Box>
      {isDimmed && (
        <Centered pointerEvents="none" position="absolute" top={96} right={0} left={0}>
          <ActivityIndicator size="large" color={COLORS.accent} aria-label="Updating" />
        </Centered>
      )}
    </Box>
  );
}
