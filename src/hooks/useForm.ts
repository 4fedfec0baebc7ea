import { getIn, useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import type { Schema } from 'yup';
import { isRequestError, type RequestErrorCode } from '@/common/api/requestError';
import { playHaptic, showErrorToast } from '../components/feedback/toast';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useChangeEffect } from './useChangeEffect';
import { revealFirstError } from './useScrollToFirstError';
import { useSubmit, type IdempotencyHeader } from './useSubmit';

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

interface FormOptions<Values> {
  initialValues: Values;
  validationSchema?: Schema;
  /** Refusals that belong under a field. Any other failure is shown as a toast. */
  errorFields?: Partial<Record<RequestErrorCode, keyof Values & string>>;
  onSubmit(values: Values, idempotencyHeader: IdempotencyHeader): Promise<unknown>;
}

export interface TextFieldBinding {
  value: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

/** Formik with the app's submit behaviour: one request at a time, a stable Idempotency-Key, and error display. */
export function useForm<Values extends FormikValues>({
  errorFields,
  onSubmit,
  ...config
}: FormOptions<Values>): Form<Values> {
  const [submittedValues, setSubmittedValues] = useState<Values>();
  const [refusal, setRefusal] = useState<{ fieldName: string; message: string }>();
  const { submit } = useSubmit(
    (idempotencyHeader, values: Values) => {
      setSubmittedValues(values);
      setRefusal(undefined);
      return onSubmit(values, idempotencyHeader);
    },
    (error) => {
      const fieldName = isRequestError(error) ? errorFields?.[error.code] : undefined;
      if (fieldName) {
        setRefusal({ fieldName, message: getErrorMessage(error) });
      } else {
        showErrorToast(error);
      }
    },
  );
  const form = useFormik<Values>({ ...config, onSubmit: (values) => submit(values) });
  // A refusal stays under its field until that field is edited.
  const isRefusalCurrent = refusal && submittedValues?.[refusal.fieldName] === form.values[refusal.fieldName];
  const errors = isRefusalCurrent ? { ...form.errors, [refusal.fieldName]: refusal.message } : form.errors;

  const finishedSubmitCount = form.isSubmitting ? form.submitCount - 1 : form.submitCount;
  useChangeEffect(finishedSubmitCount, (previousCount) => {
    if (finishedSubmitCount > previousCount && Object.keys(errors).length > 0) {
      playHaptic('error');
      revealFirstError();
    }
  });

  return { ...form, errors };
}

/** Errors appear after the first submit, so that the layout does not move under a finger on its way to a button. */
export function getFieldError<Values extends FormikValues>(form: Form<Values>, path: string): string | undefined {
  const error: unknown = form.submitCount > 0 ? getIn(form.errors, path) : undefined;
  return typeof error === 'string' ? error : undefined;
}

/** `path` is a field name or a Formik path such as `groups.0.name`. */
export function bindTextField<Values extends FormikValues>(
  form: Form<Values>,
  path: (keyof Values & string) | `${keyof Values & string}.${string}`,
): TextFieldBinding {
  return {
    value: getIn(form.values, path),
    errorMessage: getFieldError(form, path),
    onChangeText: (text) => void form.setFieldValue(path, text),
  };
}
