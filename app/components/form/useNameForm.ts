import {zodResolver} from '@hookform/resolvers/zod';
import {nameSchema} from '@skyperch/domain/sync/records';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {z} from 'zod';

const nameFormSchema = z.object({name: nameSchema});

/** The form for the name of a favorite or a region, validated by the server's own schema. */
export function useNameForm(initialName: string): UseFormReturn<z.infer<typeof nameFormSchema>> {
  return useForm({resolver: zodResolver(nameFormSchema), defaultValues: {name: initialName}});
}
