import { StyleSheet, View } from 'react-native';

import { version } from '../../../../package.json';
import { BrandMark } from '../../../components/BrandMark';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { SettingsGroup } from '../components/SettingsGroup';
import { SettingsLayout } from '../components/SettingsLayout';
import { SettingsRow } from '../components/SettingsRow';
import { useWebPages } from '../useWebPages';

const CREDITS = [
  {
    title: 'Places and restaurants',
    subtitle: '© OpenStreetMap contributors, ODbL',
    icon: 'map-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Towns',
    subtitle: 'GeoNames, CC BY 4.0',
    icon: 'city-variant-outline',
    url: 'https://www.geonames.org/about.html',
  },
  {
    title: 'Typeface',
    subtitle: 'Outfit, SIL Open Font License',
    icon: 'format-font',
    url: 'https://github.com/Outfitio/Outfit-Fonts',
  },
  {
    title: 'Icons',
    subtitle: 'Material Design Icons, Apache 2.0',
    icon: 'shape-outline',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];

export function AboutScreen() {
  const { openUrl } = useWebPages();
  return (
    <SettingsLayout title="About">
      <View style={styles.brand}>
        <BrandMark size={88} />
        <Text variant="headline" style={styles.name}>
          Third Half
        </Text>
        <Text color="textSecondary" align="center">
          Pick a time. Play. Eat together.
        </Text>
        <Text variant="small" color="textSecondary">
          Version {version}
        </Text>
      </View>
      <Notice icon="heart-outline" tone="accent" message="No ads, and we never sell your data." />
      <SettingsGroup title="Made with open data and design">
        {CREDITS.map(({ url, ...rowProps }) => (
          <SettingsRow key={url} isExternal onPress={() => openUrl(url)} {...rowProps} />
        ))}
      </SettingsGroup>
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.gutter },
  name: { marginTop: spacing.sm },
});
