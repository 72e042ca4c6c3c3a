import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Colors } from './colors';
import { FONT_FAMILY } from './typography';

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const { surface } = colors;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      shadow: colors.shadow,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY.regular, fontWeight: '400' },
      medium: { fontFamily: FONT_FAMILY.medium, fontWeight: '400' },
      bold: { fontFamily: FONT_FAMILY.semibold, fontWeight: '400' },
      heavy: { fontFamily: FONT_FAMILY.semibold, fontWeight: '400' },
    },
  };
}
