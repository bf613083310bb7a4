import { FormTextField } from '../../../components/FormTextField';
import { MAX_DISPLAY_NAME_LENGTH } from '../profileSchema';

export function DisplayNameField(fieldProps) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      placeholder="What do friends call you?"
      autoCapitalize="words"
      autoComplete="given-name"
      enterKeyHint="done"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
