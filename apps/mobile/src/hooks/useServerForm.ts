import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError, type ErrorCode } from '@/data/remote/ApiError';

import { useDescribeError } from './useDescribeError';

type ServerFormOptions<Values extends FieldValues> = {
  schema: ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  sendRequest: (values: NoInfer<Values>) => Promise<unknown>;
  /** The field that shows each error code. Any other error becomes `formError`. */
  fieldByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
  onSuccess?: (values: NoInfer<Values>) => void;
};

export type ServerFormStatus = {
  submit: () => void;
  isSubmitting: boolean;
  isSuccess: boolean;
  formError: string | undefined;
};

/** A form that is submitted to the server, at most once until that request fails. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  fieldByErrorCode = {},
  onSuccess,
}: ServerFormOptions<Values>): UseFormReturn<Values, unknown, Values> & ServerFormStatus {
  const describeError = useDescribeError();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // A ref, because the second tap of a double tap can arrive before the next render.
  const hasSentRef = useRef(false);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: Values) => sendRequest(values),
    onSuccess: (_response, values) => onSuccess?.(values),
    onError(error) {
      hasSentRef.current = false;
      const field = error instanceof ApiError && error.code && fieldByErrorCode[error.code];
      form.setError(field || 'root', { message: describeError(error) }, { shouldFocus: true });
    },
  });

  function sendOnce(values: Values): void {
    if (hasSentRef.current) return;
    hasSentRef.current = true;
    mutate(values);
  }

  return {
    ...form,
    submit: () => void form.handleSubmit(sendOnce)(),
    isSubmitting: isPending,
    isSuccess,
    formError: form.formState.errors.root?.message,
  };
}
