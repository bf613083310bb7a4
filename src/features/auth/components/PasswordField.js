import { useState } from 'react';

import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';

export function PasswordField({ isNewPassword, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      isLabelHidden
      placeholder={isNewPassword ? 'Password, 8 or more characters' : 'Password'}
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
