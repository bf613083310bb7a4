import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function ActHeader({ title, icon, color }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" color={color} style={styles.title}>
        {title}
      </Text>
      <Icon name={icon} size={26} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
