import {zodResolver} from '@hookform/resolvers/zod';
import {useSendCode} from '@skyperch/app/accounts/useEmailSignIn';
import {Button} from '@skyperch/app/components/content/Button';
import {Column} from '@skyperch/app/components/core';
import {FormInput} from '@skyperch/app/components/form/FormInput';
import {emailSchema} from '@skyperch/domain/accounts/signIn';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

const emailFormSchema = z.object({email: emailSchema});

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({initialEmail, onCodeSent}: EmailFormProps): ReactNode {
  const {control, handleSubmit, setError} = useForm({resolver: zodResolver(emailFormSchema), defaultValues: {email: initialEmail}});
  const {mutate, isPending} = useSendCode();

  function sendCode({email}: {email: string}): void {
    if (!isPending) mutate(email, {onSuccess: () => onCodeSent(email), onError: ({message}) => setError('email', {message})});
  }
  const submitForm = (): void => void handleSubmit(sendCode)();

  return (
    <Column gap={12}>
      <FormInput
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" kind="primary" busy={isPending} onPress={submitForm} />
    </Column>
  );
}
