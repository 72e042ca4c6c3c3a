import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppState } from '../store/useAppStore';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ColorsContext } from './ColorsContext';
import { createPaperTheme } from './libraryThemes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppState(state => state.settings.colorScheme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);

  return (
    <ColorsContext value={colors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}
