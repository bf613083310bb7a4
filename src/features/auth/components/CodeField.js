import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { CODE_LENGTH } from '../credentialSchemas';

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

// `maxLength` would truncate a pasted code before its spaces are removed.
const normaliseCode = text => text.replace(/[\s-]/g, '').slice(0, CODE_LENGTH);

/** The form field `code`: one invisible input over a cell per digit, so paste and autofill work. */
export function CodeField({ control, ...inputProps }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { field, fieldState } = useController({ control, name: 'code' });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(field.value.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        Code
      </Text>
      <View style={styles.cells}>
        {CELL_INDEXES.map(index => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              fieldState.invalid && styles.invalidCell,
              index === activeIndex && styles.activeCell,
            ]}
          >
            <Text variant="title">{field.value[index]}</Text>
          </View>
        ))}
        <TextInput
          ref={field.ref}
          aria-label="Code"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
          value={field.value}
          onChangeText={text => field.onChange(normaliseCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  invalidCell: { borderColor: colors.error },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    // iOS delivers no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
  },
}));
