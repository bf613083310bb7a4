import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tones';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = sizes.touchTarget }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
