import {zodResolver} from '@hookform/resolvers/zod';
import {useSendCode, useVerifyCode} from '@skyperch/app/accounts/useEmailSignIn';
import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {Column, Row} from '@skyperch/app/components/core';
import {FormInput} from '@skyperch/app/components/form/FormInput';
import {FONTS, TEXT_STEPS} from '@skyperch/app/theme/typography';
import {CODE_DIGITS, codeSchema} from '@skyperch/domain/accounts/signIn';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import type {TextStyle} from 'react-native';
import {z} from 'zod';

const codeFormSchema = z.object({code: codeSchema});

const CODE_STYLE: TextStyle = {fontFamily: FONTS.heavy, fontSize: TEXT_STEPS.readout.fontSize, letterSpacing: 6, textAlign: 'center', minHeight: 56};

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({email, onChangeEmail}: CodeFormProps): ReactNode {
  const {control, handleSubmit, setError, reset} = useForm({resolver: zodResolver(codeFormSchema), defaultValues: {code: ''}});
  const verifyMutation = useVerifyCode();
  const resendMutation = useSendCode();
  const showError = ({message}: Error): void => setError('code', {message});

  function verifyCode({code}: {code: string}): void {
    if (!verifyMutation.isPending) verifyMutation.mutate({email, code}, {onError: showError});
  }

  function handleCodeResent(): void {
    reset();
    notify('success', 'A new code is on its way.');
  }
  const submitForm = (): void => void handleSubmit(verifyCode)();
  const resendCode = (): void => resendMutation.mutate(email, {onSuccess: handleCodeResent, onError: showError});

  // The number pad on iOS has no return key.
  function submitIfComplete(text: string): void {
    if (codeSchema.safeParse(text).success) submitForm();
  }

  return (
    <Column gap={12}>
      <FormInput
        control={control}
        name="code"
        label={`${CODE_DIGITS}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        style={CODE_STYLE}
        onChangeText={submitIfComplete}
        onSubmitEditing={submitForm}
      />
      <Button label="Verify and sign in" kind="primary" busy={verifyMutation.isPending} onPress={submitForm} />
      <Row gap={8} flexWrap="wrap">
        <Button label="Resend code" kind="quiet" flexGrow={1} busy={resendMutation.isPending} onPress={resendCode} />
        <Button label="Change email" kind="quiet" flexGrow={1} onPress={onChangeEmail} />
      </Row>
    </Column>
  );
}
