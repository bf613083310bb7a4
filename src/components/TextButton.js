import { StyleSheet } from 'react-native';

import { sizes } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small text control with no side padding, so that it aligns with the screen's gutter. */
export function TextButton({ label, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Text variant="small" weight="semiBold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
