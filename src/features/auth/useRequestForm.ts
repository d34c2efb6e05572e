import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import { playErrorHaptic } from '@/utils/haptics';
import { RequestError, type RequestErrorCode } from '@/utils/requestError';

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field under which each refusal is shown. */
  errorFields?: Partial<Record<RequestErrorCode, Path<Values>>>;
}

interface RequestForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The last failure that `errorFields` assigns to no field. */
  formError: unknown;
  showError: (error: unknown) => void;
  /** Returns a submit handler that does nothing while `isPending`, as a return key can repeat. */
  createSubmitHandler: (isPending: boolean, sendRequest: (values: Values) => void) => () => void;
}

/** A validated form that shows the server's refusals beside the fields that caused them. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields = {},
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [formError, setFormError] = useState<unknown>(null);

  return {
    form,
    formError,
    showError(error) {
      playErrorHaptic();
      const fieldName = error instanceof RequestError && errorFields[error.code];
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(t, error) }, { shouldFocus: true });
      } else {
        setFormError(error);
      }
    },
    createSubmitHandler: (isPending, sendRequest) => () => {
      if (isPending) return;
      setFormError(null);
      void form.handleSubmit((values) => sendRequest(values))();
    },
  };
}
