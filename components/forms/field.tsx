import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export type FieldProps = { name: string; label: string; hint?: string; isRequired?: boolean };

type FormField<Value> = { value: Value; setValue: (value: Value) => void; error: string | undefined };

/** An error shows only once the user has tried to submit. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    setValue: (newValue) => void setValue(newValue),
    error: submitCount > 0 ? error : undefined,
  };
}

/** A label above its control, and the error or the hint below. */
export function Field({
  name,
  label,
  hint,
  isRequired,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { error } = useFormField(name);
  return (
    <Column gap="xs">
      <Text variant="label">
        {label}
        {isRequired && (
          <Text variant="label" color="red">
            {'\u00a0*'}
          </Text>
        )}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="hint" color="red" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="hint" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
