import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { HorizontalScrollView } from '../../../components/HorizontalScrollView';
import { IconButton } from '../../../components/IconButton';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { TextField } from '../../../components/TextField';
import { useSheets } from '../../../components/useSheets';
import { sizes } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { useLocateMutation, usePositionQuery } from '../placeQueries';
import { MAX_SPOT_NAME_LENGTH, SpotPinSheet } from './SpotPinSheet';
import { SpotResults } from './SpotResults';

const MIN_SEARCH_LENGTH = 2;

/**
 * Edits `spot`, a `{name, lat, lon}` or null, by search or from the device's location.
 * Results are ranked from the device's position, or from the first of `recentSpots` without one.
 */
export function SpotField({ spot, recentSpots, error, onChange }) {
  const { colors } = useTheme();
  const { data: position } = usePositionQuery();
  const locateMutation = useLocateMutation();
  const [searchText, setSearchText] = useState('');
  const [spotToPin, setSpotToPin] = useState(null);
  const { openSheet, closeSheet, getSheetProps } = useSheets();

  function editText(text) {
    setSearchText(text);
    if (spot) {
      onChange(null);
    }
  }

  function openPinSheet(approximateSpot) {
    setSpotToPin(approximateSpot);
    openSheet('pin');
  }

  function confirmSpot({ name, lat, lon }) {
    closeSheet();
    onChange({ name, lat, lon });
  }

  function selectResult(result) {
    Keyboard.dismiss();
    if (result.kind === 'town') {
      openPinSheet(result);
    } else {
      confirmSpot(result);
    }
  }

  function locateDevice() {
    locateMutation.mutate(undefined, {
      onSuccess: coordinate =>
        coordinate
          ? openPinSheet({ name: spot ? '' : searchText, ...coordinate })
          : openSheet('permission'),
    });
  }

  return (
    <>
      <TextField
        label="Spot"
        isLabelHidden
        placeholder="Search a club, park or town"
        icon="map-marker"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SPOT_NAME_LENGTH}
        value={spot?.name ?? searchText}
        error={error}
        accessory={
          <>
            {spot && (
              <IconButton
                variant="plain"
                icon="pencil-outline"
                label="Adjust the pin or name"
                onPress={() => openPinSheet(spot)}
              />
            )}
            {locateMutation.isPending ? (
              <ActivityIndicator color={colors.accent} style={styles.spinner} />
            ) : (
              <IconButton
                variant="plain"
                color="accent"
                icon="crosshairs-gps"
                label="Use my location"
                onPress={locateDevice}
              />
            )}
          </>
        }
        onChangeText={editText}
      />
      {!spot && !searchText && recentSpots.length > 0 && (
        <HorizontalScrollView role="radiogroup" aria-label="Recent spots">
          {recentSpots.map(recentSpot => (
            <Chip
              key={recentSpot.name}
              icon="history"
              label={recentSpot.name}
              isSelected={false}
              onPress={() => selectResult(recentSpot)}
            />
          ))}
        </HorizontalScrollView>
      )}
      {!spot && searchText.trim().length >= MIN_SEARCH_LENGTH && (
        <SpotResults
          text={searchText}
          origin={position ?? recentSpots[0]}
          onSelect={selectResult}
        />
      )}
      <SpotPinSheet {...getSheetProps('pin')} spot={spotToPin} onConfirm={confirmSpot} />
      <PermissionSheet
        {...getSheetProps('permission')}
        title="Location is off"
        message="Search for the spot by name, or allow location access in Settings."
      />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
