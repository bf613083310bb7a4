import { StyleSheet, View } from 'react-native';

import { Stepper } from '../../../../components/Stepper';
import { Text } from '../../../../components/Text';

// The step below the smallest limit of 2 stands for no limit.
const NO_LIMIT_STEP = 1;
const MAX_PLAYERS = 100;

export function MaxPlayersField({ value, onChange }) {
  return (
    <View style={styles.field}>
      <Text role="heading" variant="heading">
        Players
      </Text>
      <Stepper
        label="player limit"
        value={value ?? NO_LIMIT_STEP}
        valueLabel={value ?? 'Any'}
        min={NO_LIMIT_STEP}
        max={MAX_PLAYERS}
        onChange={step => onChange(step === NO_LIMIT_STEP ? null : step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
