import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import {
  FLIGHT_SCREEN_ICONS,
  FLIGHT_SCREEN_NAMES,
  type FlightScreenName,
} from '../components/flight/flightScreens';
import { Icon } from '../components/Icon';
import { useKeyboardHeight } from '../components/layout/useKeyboardHeight';
import { useLayoutClass } from '../components/layout/useLayoutClass';
import { TAB_ROLE } from '../components/tabRole';
import { Touchable } from '../components/Touchable';
import { useColors } from '../lib/theme/ColorsContext';

interface FlightBarProps {
  screenName: FlightScreenName;
  isVertical: boolean;
}

/** Switches between the flight screens. It replaces the route, so that Back returns to its origin. */
export const FlightBar = memo(({ screenName, isVertical }: FlightBarProps) => {
  const colors = useColors();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutClass();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  if (isKeyboardOpen) {
    return null;
  }

  return (
    <View
      role="tablist"
      style={[
        isVertical ? styles.verticalBar : styles.horizontalBar,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {FLIGHT_SCREEN_NAMES.map(name => {
        const isSelected = name === screenName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={isSelected ? undefined : () => navigation.dispatch(StackActions.replace(name))}
            style={styles.item}
          >
            <Icon name={FLIGHT_SCREEN_ICONS[name]} size={isLargeText ? 32 : 24} color={color} />
            {/* Four labels do not fit at large text sizes. The header names the open screen. */}
            {!isLargeText && (
              <AppText preset="tickStrong" color={color}>
                {name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  horizontalBar: { flexDirection: 'row', height: 56, borderTopWidth: 1 },
  verticalBar: { width: 84, borderRightWidth: 1 },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
