import { useController } from 'react-hook-form';

/** Connects a component with `value` and `onChange` props to a field of a react-hook-form form. */
export function FormField({ component: Component, control, name, rules, ...componentProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Component
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...componentProps}
    />
  );
}
