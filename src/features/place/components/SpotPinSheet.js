import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SheetContent } from '../../../components/SheetContent';
import { TextField } from '../../../components/TextField';
import { PinnedMap } from './PinnedMap';

export const MAX_SPOT_NAME_LENGTH = 100;

function SpotPinForm({ spot, onConfirm }) {
  const [name, setName] = useState(spot.name);
  const [center, setCenter] = useState({ lat: spot.lat, lon: spot.lon });
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function confirmSpot() {
    setHasSubmitted(true);
    if (name.trim()) {
      onConfirm({ name: name.trim(), ...center });
    }
  }

  return (
    <SheetContent
      title="Pin the spot"
      subtitle="Name it, then move the map to where you'll play."
      footer={<Button label="Use this spot" onPress={confirmSpot} />}
    >
      <TextField
        label="Spot name"
        placeholder="Riverside courts"
        enterKeyHint="done"
        maxLength={MAX_SPOT_NAME_LENGTH}
        value={name}
        error={hasSubmitted && !name.trim() && 'Give the spot a name your friends will know.'}
        onChangeText={setName}
      />
      <PinnedMap lat={spot.lat} lon={spot.lon} style={styles.map} onCenterChange={setCenter} />
    </SheetContent>
  );
}

export function SpotPinSheet({ isVisible, spot, onConfirm, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <SpotPinForm spot={spot} onConfirm={onConfirm} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
