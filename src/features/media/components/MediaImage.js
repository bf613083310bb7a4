import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { createStylesHook } from '../../../theme/ThemeContext';

/** A cropped picture, sized by `style`. `url` is signed or local; `children` are drawn on top. */
export function MediaImage({ url, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {url && (
        <RemoteImage
          url={url}
          fallback={!children && <Icon name="image-off-outline" size={28} color="textSecondary" />}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
