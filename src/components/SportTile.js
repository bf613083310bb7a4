import { StyleSheet } from 'react-native';

import { getSportStyle } from '../theme/sportStyles';
import { radii } from '../theme/theme';
import { Icon } from './Icon';
import { SportSurface } from './SportSurface';

export function SportTile({ sport, width, height = width, style }) {
  return (
    <SportSurface sport={sport} zoom="close" style={[styles.tile, { width, height }, style]}>
      <Icon
        name={getSportStyle(sport).icon}
        size={Math.round(Math.min(width, height) * 0.44)}
        color="onColor"
      />
    </SportSurface>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
