import {notify} from '@skyperch/app/components/content/Notices';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {fetchOverlay, getOverlayQueryKey} from '@skyperch/app/layers/overlayQuery';
import type {OverlayRequest} from '@skyperch/app/layers/overlayRequests';
import type {OverlayReply} from '@skyperch/domain/overlays/overlay';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';

/** Unlike a refetch, this makes the server poll the failing feed before it replies. */
export function useRetryOverlay(): UseMutationResult<OverlayReply, Error, OverlayRequest> {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: request => fetchOverlay(api, request, {retry: true}),
    onSuccess: (reply, request) => queryClient.setQueryData(getOverlayQueryKey(request), reply),
    onSettled: (reply, error, {layer}) => {
      if (error || reply?.status === 'failed') notify('warning', `${layer.name}: still unavailable. Skyperch keeps trying.`);
    },
  });
}
