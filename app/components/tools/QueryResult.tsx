import {RequestStatus} from '@skyperch/app/components/content/RequestStatus';
import {Box, Centered, Spinner} from '@skyperch/app/components/core';
import {ToolMessage} from '@skyperch/app/components/tools/ToolMessage';
import {ApiError} from '@skyperch/domain/errors';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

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
          <Spinner size="large" label="Updating" />
        </Centered>
      )}
    </Box>
  );
}
