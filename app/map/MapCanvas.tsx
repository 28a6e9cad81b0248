import {Box} from '@skyperch/app/components/core';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {MapLink} from '@skyperch/app/map/mapLink';
import {serveBoundaryFiles} from '@skyperch/app/map/serveBoundaryFiles';
import {serveTiles} from '@skyperch/app/network/tiles/serveTiles';
import {useEffect, type ReactNode} from 'react';

/** Fills its parent with the map page, and gives the page the tiles and boundary files that it asks for. */
export function MapCanvas({map}: {map: MapLink}): ReactNode {
  const {device, log, tiles} = useRuntime();
  useEffect(() => serveTiles(map, tiles), [map, tiles]);
  useEffect(() => serveBoundaryFiles(map, {device, log}), [map, device, log]);
  return (
    <Box position="absolute" inset={0} bg="page">
      <device.MapHost onPort={map.attach} onMessage={map.receive} />
    </Box>
  );
}
