import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {CodeForm} from '@skyperch/app/components/account/CodeForm';
import {EmailForm} from '@skyperch/app/components/account/EmailForm';
import {ProviderButtons} from '@skyperch/app/components/account/ProviderButtons';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {Column} from '@skyperch/app/components/core';
import {BodyText, ReadoutText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {StackRoutes} from '@skyperch/app/routes';
import {CODE_MINUTES} from '@skyperch/domain/accounts/signIn';
import {type ReactNode, useEffect, useState} from 'react';

const FORM_WIDTH = 440;

function FormHeading({title, message}: {title: string; message: string}): ReactNode {
  return (
    <Column gap={8}>
      <ReadoutText role="heading" aria-level={2}>
        {title}
      </ReadoutText>
      <BodyText color="text.secondary">{message}</BodyText>
    </Column>
  );
}

export function SignInScreen({navigation}: NativeStackScreenProps<StackRoutes, 'signIn'>): ReactNode {
  const {SignInFooter} = useRuntime();
  const isSignedIn = useAccountStatus().user !== undefined;
  const [{email, isCodeSent}, setProgress] = useState({email: '', isCodeSent: false});
  const showCodeForm = (recipient: string): void => setProgress({email: recipient, isCodeSent: true});
  const showEmailForm = (): void => setProgress({email, isCodeSent: false});

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  if (isCodeSent) {
    return (
      <ScrollingPage maxWidth={FORM_WIDTH} gap={16} p={24}>
        <FormHeading title="Check your email" message={`We sent a code to ${email}. It works for ${CODE_MINUTES} minutes.`} />
        <CodeForm email={email} onChangeEmail={showEmailForm} />
      </ScrollingPage>
    );
  }
  return (
    <ScrollingPage maxWidth={FORM_WIDTH} gap={16} p={24}>
      <FormHeading title="Sign in or sign up" message="A free account keeps your favorites and regions on every device. There is no password." />
      <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
      <ProviderButtons />
      {SignInFooter && <SignInFooter />}
    </ScrollingPage>
  );
}
