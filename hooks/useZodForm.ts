import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { ZodIssueOptionalMessage, ZodType, ZodTypeDef } from 'zod/v3';

import { scrollToFirstFault } from './useRefusedForms';

/** Words for a schema's own refinements, by the name in their `params.problem`. */
type Problems = Record<string, string>;

function issueText(issue: ZodIssueOptionalMessage, problems: Problems, t: TFunction): string {
  switch (issue.code) {
    case 'custom':
      return problems[issue.params?.problem] ?? t('errors.field.invalid');
    case 'invalid_type':
      return ['nan', 'float'].includes(issue.received)
        ? t('errors.field.wholeNumber')
        : t('errors.field.required');
    case 'too_small':
      return issue.type === 'string'
        ? t('errors.field.required')
        : t('errors.field.tooLow', { limit: issue.minimum });
    case 'too_big':
      return t(issue.type === 'string' ? 'errors.field.tooLong' : 'errors.field.tooHigh', {
        limit: issue.maximum,
      });
    default:
      return t('errors.field.invalid');
  }
}

/** Errors nest as the values do, down to one that has a message. */
function namesOfFaults(errors: object, prefix: string = ''): string[] {
  return Object.entries(errors).flatMap(([key, error]) => {
    if (!error) return [];
    return 'message' in error ? [prefix + key] : namesOfFaults(error, `${prefix}${key}.`);
  });
}

/** A form checked by a domain schema, with its errors in the person's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef & { typeName: string }, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  problems: Problems = {},
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    // Only a text box takes focus, which would scroll past a wrong field of another kind.
    shouldFocusError: false,
    resolver: zodResolver(schema, {
      path: [],
      async: true,
      errorMap: (issue) => ({ message: issueText(issue, problems, t) }),
    }),
  });

  const { submitCount, isSubmitSuccessful } = form.formState;
  const pointToFaults = useEffectEvent(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t('errors.field.seeMarked'));
    scrollToFirstFault();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitSuccessful) pointToFaults();
  }, [submitCount, isSubmitSuccessful]);

  // One field can mend another's error, and the form itself checks only the field that changed.
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {}, type }) => {
          const faults = namesOfFaults(errors) as FieldPath<Input>[];
          if (type === 'change' && faults.length > 0) void trigger(faults);
        },
      }),
    [subscribe, trigger],
  );

  return form;
}
