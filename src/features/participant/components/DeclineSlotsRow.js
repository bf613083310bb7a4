import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { spacing } from '../../../theme/theme';
import { getViewer } from '../../session/sessionRules';
import { useAttendanceMutation } from '../participantQueries';

export function DeclineSlotsRow({ session }) {
  const mutation = useAttendanceMutation(session.id, { onError: showErrorToast });
  const isDeclined = mutation.isPending
    ? !mutation.variables
    : getViewer(session).attendance === 'declined';
  return (
    <Card
      role="checkbox"
      aria-checked={isDeclined}
      isSelected={isDeclined}
      style={styles.card}
      onPress={() => mutation.mutate(isDeclined)}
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
