import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import Field, { type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends Omit<FieldProps, 'value'> {
  control: Control<Values>;
  name: Path<Values>;
}

/** A `Field` whose value and error belong to a form. */
export default function BoundField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
