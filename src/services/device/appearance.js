import { Appearance } from 'react-native';

export const appearance = {
  /** Sets the scheme of native dialogs and pickers. `scheme` is system, light or dark. */
  setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
