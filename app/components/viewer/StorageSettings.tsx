import {CACHE_LIMIT_BYTES} from '@skyperch/app/cache/fileCache';
import {Button} from '@skyperch/app/components/content/Button';
import {Toggle} from '@skyperch/app/components/content/Toggle';
import {Column, Row, Rule} from '@skyperch/app/components/core';
import {BodyText, SmallText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const formatMegabytes = (bytes: number): string => `${Math.ceil(bytes / 100_000) / 10} MB`;

/** Rows for the Account screen: Data Saver, and what is saved for offline use. */
export function StorageSettings(): ReactNode {
  const {fileCache} = useRuntime();
  const [dataSaver, setDataSaver] = useSetting('dataSaver');
  const bytes = useStore(fileCache.usage, usage => usage.bytes);
  const clearing = useMutation({mutationFn: fileCache.clear});
  const clear = (): void => clearing.mutate();
  return (
    <>
      <Toggle label="Data Saver" detail="Loops load smaller pictures, for a weak signal or a small data plan." value={dataSaver} onChange={setDataSaver} />
      <Rule />
      <Row gap={12} px={16} py={8}>
        <Column flex={1}>
          <BodyText>Saved for offline</BodyText>
          <SmallText color="text.secondary">
            {formatMegabytes(bytes)} of {formatMegabytes(CACHE_LIMIT_BYTES)}
          </SmallText>
        </Column>
        <Button label="Clear" aria-label="Clear saved data" kind="quiet" busy={clearing.isPending} disabled={bytes === 0} onPress={clear} />
      </Row>
    </>
  );
}
