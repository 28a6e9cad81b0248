import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {Column} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {Runtime} from '@skyperch/app/runtime';
import {sessionSchema} from '@skyperch/domain/accounts/signIn';
import type {Tier} from '@skyperch/domain/tiers';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';

export async function signInToTestAccount({account}: Runtime, tier: Tier): Promise<void> {
  try {
    account.signIn(await account.api.request(sessionSchema, {method: 'POST', url: '/dev/login', data: {tier}}));
  } catch (error) {
    notify('error', (error as Error).message);
  }
}

function TestLogin({tier, label}: {tier: Tier; label: string}): ReactNode {
  const runtime = useRuntime();
  const {mutate, isPending} = useMutation({mutationFn: () => signInToTestAccount(runtime, tier)});
  const signIn = (): void => mutate();
  return <Button label={label} kind="quiet" icon="flask-outline" busy={isPending} onPress={signIn} />;
}

export function TestLogins(): ReactNode {
  return (
    <Column gap={8} p={16} radius="card" bg="surface">
      <CapitalsText color="warning">Development only</CapitalsText>
      <TestLogin tier="free" label="Free test account" />
      <TestLogin tier="pro" label="Pro test account" />
    </Column>
  );
}
