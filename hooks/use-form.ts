import { useFormik, type FormikContextType, type FormikErrors, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useAction } from '@/hooks/use-action';
import { describeError } from '@/lib/describe-error';
import { FieldError } from '@/lib/field-error';
import { describeIssue } from '@/lib/form-schemas';
import { TransportError } from '@/lib/http/api-client';

export type Form<Values extends FormikValues> = FormikContextType<Values> & {
  submit: () => void;
  isSaving: boolean;
};

type FormOptions<Values, Output> = {
  initialValues: Values;
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  /** A `FieldError` shows at its field, and any other error in the form's `status`. */
  onSubmit: (output: Output) => Promise<unknown> | void;
  /** Replaces the general text for a server that cannot be reached. */
  offlineText?: string;
  /** Replaces the general text for an error of unknown kind. */
  failureText?: string;
};

export function useForm<Values extends FormikValues, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { initialValues, schema, onSubmit, offlineText, failureText } = options;
  const { t } = useTranslation();

  function parseValues(values: Values): z.ZodSafeParseResult<Output> {
    const currentSchema = typeof schema === 'function' ? schema(values) : schema;
    return currentSchema.safeParse(values, { error: (issue) => describeIssue(issue, t) });
  }

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const issue of parseValues(values).error?.issues ?? [])
        errors[String(issue.path[0])] ??= issue.message;
      return errors as FormikErrors<Values>;
    },
    async onSubmit(values, helpers) {
      const result = parseValues(values);
      if (!result.success) return;
      helpers.setStatus(undefined);
      try {
        await onSubmit(result.data);
        helpers.resetForm({ values });
      } catch (error) {
        const message =
          (error instanceof TransportError && offlineText) || describeError(error, t, failureText);
        if (error instanceof FieldError && error.field in values) helpers.setFieldError(error.field, message);
        else helpers.setStatus(message);
      }
    },
  });
  const submission = useAction(formik.submitForm);
  return { ...formik, submit: () => submission.run(), isSaving: submission.isRunning };
}
