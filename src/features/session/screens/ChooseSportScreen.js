import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionBar } from '../../../components/ActionBar';
import { Chip } from '../../../components/Chip';
import { FormScrollView } from '../../../components/FormScrollView';
import { HorizontalScrollView } from '../../../components/HorizontalScrollView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { getSportStyle, LISTED_SPORTS } from '../../../theme/sportStyles';
import { spacing } from '../../../theme/theme';
import { SportGrid } from '../components/create/SportGrid';
import { StepHeader } from '../components/create/StepHeader';
import { draftChanged, selectDraft } from '../sessionDraftSlice';

const FEATURED_SPORT_COUNT = 6;

export function ChooseSportScreen({ navigation }) {
  const dispatch = useDispatch();
  const { sport } = useSelector(selectDraft);
  const [customText, setCustomText] = useState(getSportStyle(sport).name ? '' : sport);

  function setSport(text) {
    const { name = text.trim(), maxPlayers = null } = getSportStyle(text);
    dispatch(draftChanged({ sport: name, maxPlayers }));
  }

  function selectSport(name) {
    Keyboard.dismiss();
    setCustomText('');
    setSport(name);
  }

  function editCustomText(text) {
    setCustomText(text);
    setSport(text);
  }

  function openNextStep() {
    if (sport) {
      navigation.navigate('PlanSession');
    }
  }

  return (
    <Screen header={<StepHeader title="New session" stepNumber={1} />}>
      <FormScrollView contentStyle={styles.content}>
        <Text role="heading" variant="headline">
          What are you playing?
        </Text>
        <SportGrid
          sports={LISTED_SPORTS.slice(0, FEATURED_SPORT_COUNT)}
          selectedName={sport}
          onSelect={selectSport}
        />
        <HorizontalScrollView role="radiogroup" aria-label="More sports">
          {LISTED_SPORTS.slice(FEATURED_SPORT_COUNT).map(({ name, icon }) => (
            <Chip
              key={name}
              label={name}
              icon={icon}
              isSelected={name === sport}
              onPress={() => selectSport(name)}
            />
          ))}
        </HorizontalScrollView>
        <TextField
          label="Another sport"
          isLabelHidden
          placeholder="Something else? Type it here"
          icon="pencil-outline"
          enterKeyHint="next"
          maxLength={30}
          value={customText}
          onChangeText={editCustomText}
          onSubmitEditing={openNextStep}
        />
      </FormScrollView>
      <ActionBar
        caption="Sport"
        value={sport || 'Pick one'}
        label="Next"
        trailingIcon="arrow-right"
        disabled={!sport}
        onPress={openNextStep}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.sm } });
