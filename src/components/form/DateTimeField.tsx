import type { ReactNode } from 'react';
import { useAdapters, type DateTimeInputProps } from '../../adapters/adapters';
import { Field, type FieldProps } from './Field';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: FieldProps & DateTimeInputProps): ReactNode {
  const { DateTimeInput } = useAdapters();
  return (
    <Field {...fieldProps}>
      <DateTimeInput mode={mode} label={fieldProps.label} value={value} onChange={onChange} />
    </Field>
  );
}
