import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { draftChanged } from '@/store/draftsSlice';
import { useAppDispatch } from '@/store/hooks';

import { createDetailsSchema, type DetailsValues } from './schemas';

/** The form of step 3. It starts from the user's draft and stores every change in it. */
export function useDetailsForm(
  userId: string,
  { title, phrase, lifetime, listing, commentsEnabled }: DetailsValues,
): UseFormReturn<DetailsValues> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<DetailsValues>({
    defaultValues: { title, phrase, lifetime, listing, commentsEnabled },
    resolver: zodResolver(createDetailsSchema(t)),
    mode: 'onTouched',
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A copy, because the store freezes what it holds and the form mutates its values.
        callback: ({ values }) =>
          dispatch(draftChanged({ userId, changes: structuredClone(values) })),
      }),
    [dispatch, subscribe, userId],
  );

  return form;
}
