import {Button} from '@skyperch/app/components/content/Button';
import {StatusView} from '@skyperch/app/components/content/StatusView';
import {Centered, Spinner} from '@skyperch/app/components/core';
import {ApiError} from '@skyperch/domain/errors';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

/** What stands in for a query's data until there is some. */
export function RequestStatus({query}: {query: UseQueryResult}): ReactNode {
  const {error, isPaused, isFetching} = query;
  const retry = (): void => void query.refetch();

  if (isPaused) return <StatusView inline art="offline" headline="You’re offline" message="This will load by itself when the signal is back." />;
  if (error instanceof ApiError && error.code === 'not_found') return <StatusView inline art="search" headline="No data here" message={error.message} />;
  if (error) {
    return (
      <StatusView inline art="failed" headline="That didn’t load" message={error.message}>
        <Button label="Retry" busy={isFetching} onPress={retry} />
      </StatusView>
    );
  }
  return (
    <Centered p={48}>
      <Spinner size="large" label="Loading" />
    </Centered>
  );
}
