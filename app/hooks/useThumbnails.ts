import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {thumbnailsSchema} from '@skyperch/domain/products/thumbnails';
import type {Satellite} from '@skyperch/domain/satellites';
import {HOUR} from '@skyperch/domain/time';
import {useQuery} from '@tanstack/react-query';

/** Gives the address of a product's thumbnail, where there is one. */
export function useThumbnails(sat: Satellite): (productId: string) => string | undefined {
  const {api, apiUrl} = useRuntime();
  const {data} = useQuery({
    queryKey: ['thumbnails', sat],
    queryFn: ({signal}) => api.request(thumbnailsSchema, {url: '/thumbnails', params: {sat}, signal}),
    staleTime: HOUR,
    gcTime: Infinity,
  });
  return productId => data?.[productId] && apiUrl + data[productId];
}
