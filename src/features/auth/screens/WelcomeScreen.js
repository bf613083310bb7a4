import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../../components/BrandMark';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { EmailAuthForm } from '../components/EmailAuthForm';
import { ProviderButtons } from '../components/ProviderButtons';
import { SportMosaic } from '../components/SportMosaic';
import { Tagline } from '../components/Tagline';

export function WelcomeScreen() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <Screen>
      <FormScrollView contentStyle={[styles.content, { paddingBottom }]}>
        <SportMosaic />
        <View style={styles.brand}>
          <BrandMark size={36} />
          <Text variant="heading">Third Half</Text>
        </View>
        <Tagline />
        <ProviderButtons />
        <EmailAuthForm />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
