import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DAY, FONTS, NIGHT, type Palette } from './tokens';

export interface Theme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function themeOf(palette: Palette): Theme {
  const { night, ground, raised, rule, ink, muted, accent, warning, scrim } = palette;
  const base = night ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    palette,
    // Each weight is a family of its own; Android would embolden it again.
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: ground,
      background: ground,
      onBackground: ink,
      surface: ground,
      onSurface: ink,
      surfaceVariant: raised,
      onSurfaceVariant: muted,
      surfaceDisabled: rule,
      onSurfaceDisabled: `${muted}AA`,
      outline: muted,
      outlineVariant: rule,
      error: warning,
      backdrop: scrim,
    },
    navigation: {
      ...DefaultTheme,
      dark: night,
      colors: {
        primary: accent,
        background: ground,
        card: ground,
        text: ink,
        border: rule,
        notification: warning,
      },
    },
  };
}

export const DAY_THEME = themeOf(DAY);
export const NIGHT_THEME = themeOf(NIGHT);

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}
