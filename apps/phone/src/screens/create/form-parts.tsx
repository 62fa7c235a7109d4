import type { ComponentProps, ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Column, Field, Fold, space, type FieldProps } from '../../ui';
import type { PoolForm } from './pool-form';

type TypedName = Exclude<keyof PoolForm, 'currency' | 'schedule' | 'collection'>;

export function FormField({ name, ...props }: FieldProps & { name: TypedName }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<PoolForm, TypedName>({ name });
  return <Field figure {...props} ref={ref} value={value} onChangeText={onChange} error={error?.message} />;
}

interface FormFoldProps extends ComponentProps<typeof Fold> {
  /** The fields inside. */
  names: (keyof PoolForm)[];
}

/** A `Fold` that opens by itself when the form is sent with a fault inside it. */
export function FormFold({ names, startsOpen, children, ...fold }: FormFoldProps): ReactElement {
  const { errors, submitCount } = useFormState<PoolForm>();
  return (
    <Fold key={submitCount} {...fold} startsOpen={startsOpen || names.some((name) => errors[name])}>
      <Column gap="lg" style={{ paddingVertical: space.lg }}>
        {children}
      </Column>
    </Fold>
  );
}
