import {usePlatformSignIn, useProviders} from '@skyperch/app/accounts/usePlatformSignIn';
import {Button} from '@skyperch/app/components/content/Button';
import {Column, Row, Rule} from '@skyperch/app/components/core';
import {FormError} from '@skyperch/app/components/form/FormError';
import {SmallText} from '@skyperch/app/components/text';
import {PROVIDER_NAMES, type Provider} from '@skyperch/domain/accounts/signIn';
import type {ReactNode} from 'react';

function ProviderButton({provider}: {provider: Provider}): ReactNode {
  const {mutate, isPending, error} = usePlatformSignIn(provider);
  const signIn = (): void => mutate();
  return (
    <>
      <Button label={`Continue with ${PROVIDER_NAMES[provider]}`} kind="quiet" icon={`logo-${provider}`} busy={isPending} onPress={signIn} />
      <FormError message={error?.message} />
    </>
  );
}

export function ProviderButtons(): ReactNode {
  const providers = useProviders();
  if (providers.length === 0) return null;
  return (
    <Column gap={8}>
      <Row gap={12} mb={8}>
        <Rule flex={1} />
        <SmallText color="text.faint">or</SmallText>
        <Rule flex={1} />
      </Row>
      {providers.map(provider => (
        <ProviderButton key={provider} provider={provider} />
      ))}
    </Column>
  );
}
