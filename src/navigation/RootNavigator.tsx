import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { APP_VERSION } from '../lib/appInfo';
import { useAppState } from '../lib/store/useAppStore';
import { useColors, useIsDark } from '../lib/theme/ColorsContext';
import { createNavigationTheme } from '../lib/theme/libraryThemes';
import { AboutScreen } from '../screens/about/AboutScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { E6bScreen } from '../screens/e6b/E6bScreen';
import { FlightsScreen } from '../screens/flights/FlightsScreen';
import { HelicopterEditScreen } from '../screens/helicopterEdit/HelicopterEditScreen';
import { HelicoptersScreen } from '../screens/helicopters/HelicoptersScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { StorageErrorScreen } from '../screens/launch/StorageErrorScreen';
import { LoadingScreen } from '../screens/loading/LoadingScreen';
import { ManifestScreen } from '../screens/manifest/ManifestScreen';
import { SentManifestScreen } from '../screens/manifest/SentManifestScreen';
import { PerformanceScreen } from '../screens/performance/PerformanceScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderFlightLayout } from './FlightLayout';
import type { RootStackParamList } from './routes';
import { renderVisibilityLayout } from './VisibilityLayout';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const colors = useColors();
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const launchStatus = useAppState(state => state.launchStatus);
  const hasAcceptedDisclaimer = useAppState(
    state => state.settings.disclaimerAcceptedVersion === APP_VERSION,
  );

  if (launchStatus !== 'ready') {
    return launchStatus === 'loading' ? <LaunchScreen /> : <StorageErrorScreen />;
  }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderVisibilityLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {hasAcceptedDisclaimer ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Helicopters" component={HelicoptersScreen} />
            <Stack.Screen name="HelicopterEdit" component={HelicopterEditScreen} />
            <Stack.Screen name="Flights" component={FlightsScreen} />
            <Stack.Screen name="SentManifest" component={SentManifestScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {/* They switch like tabs, and the back swipe would capture drags on the sliders and the map. */}
            <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
              <Stack.Screen name="Loading" component={LoadingScreen} layout={renderFlightLayout} />
              <Stack.Screen
                name="Performance"
                component={PerformanceScreen}
                layout={renderFlightLayout}
              />
              <Stack.Screen name="E6B" component={E6bScreen} layout={renderFlightLayout} />
              <Stack.Screen
                name="Manifest"
                component={ManifestScreen}
                layout={renderFlightLayout}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
