import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../theme/ThemeContext';

/** With `isExternal`, the row is a link that leaves the app. */
export function SettingsRow({ icon, tone, isExternal = false, isLoading = false, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role={isExternal ? 'link' : 'button'}
      aria-busy={isLoading}
      disabled={isLoading}
      leading={<IconTile icon={icon} tone={tone} size={38} />}
      titleColor={tone === 'error' ? 'error' : 'text'}
      trailing={
        isLoading ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon name={isExternal ? 'arrow-top-right' : 'chevron-right'} color="textSecondary" />
        )
      }
      {...rowProps}
    />
  );
}
