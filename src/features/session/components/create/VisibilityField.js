import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';

const VISIBILITY_OPTIONS = [
  { value: 'private', label: 'Private', icon: 'link-variant' },
  { value: 'public', label: 'Public', icon: 'earth' },
];
const EXPLANATIONS = {
  private: 'Only people with the link can see it.',
  public: 'Anyone on Third Half can see the spot and join.',
};

export function VisibilityField({ value, onChange }) {
  return (
    <View style={styles.field}>
      <SegmentedControl
        label="Who can join"
        options={VISIBILITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Text variant="small" color="textSecondary">
        {EXPLANATIONS[value]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
