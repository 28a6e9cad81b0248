import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {Satellite} from '@skyperch/domain/satellites';
import {sectorCentersSchema, type SectorCenters} from '@skyperch/domain/views/sectorCenters';
import {useQuery} from '@tanstack/react-query';

export function useSectorCenters(sat: Satellite): SectorCenters | undefined {
  const {api} = useRuntime();
  return useQuery({queryKey: ['sectors', sat], queryFn: ({signal}) => api.request(sectorCentersSchema, {url: '/sectors', params: {sat}, signal})}).data;
}
