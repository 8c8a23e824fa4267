import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
