import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { appearanceChanged, selectAppearance } from '../settingsSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearancePicker() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  return (
    <SegmentedControl
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={value => dispatch(appearanceChanged(value))}
    />
  );
}
