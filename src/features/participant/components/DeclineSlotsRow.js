import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { useOptimisticDecline } from '../../session/useOptimisticVotes';

export function DeclineSlotsRow({ session }) {
  const { isDeclined, toggleDecline } = useOptimisticDecline(session);
  return (
    <Card
      role="checkbox"
      aria-checked={isDeclined}
      isSelected={isDeclined}
      style={styles.card}
      onPress={toggleDecline}
    >
      <Text weight="semiBold" color={isDeclined ? 'text' : 'textSecondary'} style={styles.label}>
        I can't make any of these
      </Text>
      <CheckMark isChecked={isDeclined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
  },
  label: { flex: 1 },
});
