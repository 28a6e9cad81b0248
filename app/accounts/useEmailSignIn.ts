import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {type Session, sessionSchema} from '@skyperch/domain/accounts/signIn';
import {type UseMutationResult, useMutation} from '@tanstack/react-query';
import {z} from 'zod';

const codeSentSchema = z.object({sent: z.literal(true)});

/** Mails a sign-in code to the address passed to `mutate`. */
export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const {api} = useRuntime();
  return useMutation({mutationFn: email => api.request(codeSentSchema, {method: 'POST', url: '/auth/login', data: {email}})});
}

export function useVerifyCode(): UseMutationResult<Session, Error, {email: string; code: string}> {
  const {api, account} = useRuntime();
  return useMutation({mutationFn: data => api.request(sessionSchema, {method: 'POST', url: '/auth/login', data}), onSuccess: account.signIn});
}
