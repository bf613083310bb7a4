import { createContext, useContext, useEffect } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAppearance } from '../features/settings/settingsSlice';
import { useServices } from '../services/ServicesContext';
import { darkTheme, lightTheme } from './theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const services = useServices();
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  useEffect(() => {
    services.appearance.setColorScheme(appearance);
  }, [services, appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current theme. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
