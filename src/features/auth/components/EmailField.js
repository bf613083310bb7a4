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
      // iOS offers saved passwords only beside a field of this type.
      textContentType="username"
      {...fieldProps}
    />
  );
}
