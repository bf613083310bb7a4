import { FormTextField } from '../../../components/FormTextField';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      isLabelHidden
      placeholder="Email"
      icon="email-outline"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
