import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../../components/BrandMark';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { EmailAuthForm } from '../components/EmailAuthForm';
import { SportMosaic } from '../components/SportMosaic';

export function WelcomeScreen() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <Screen>
      <FormScrollView contentStyle={{ paddingBottom }}>
        <SportMosaic />
        <View style={styles.brand}>
          <BrandMark size={36} />
          <Text variant="heading">Third Half</Text>
        </View>
        <Text role="heading" variant="display" style={styles.tagline}>
          Pick a time. Play.{'\n'}
          <Text variant="display" color="accent">
            Eat together.
          </Text>
        </Text>
        <EmailAuthForm />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tagline: { marginBottom: spacing.xs },
});
