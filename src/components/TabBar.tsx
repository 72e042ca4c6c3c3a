import { StyleSheet, View } from 'react-native';
import { useColors } from '../lib/theme/ColorsContext';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { useLayoutClass } from './layout/useLayoutClass';
import { TAB_ROLE } from './tabRole';
import { Touchable } from './Touchable';

interface TabBarProps<Name> {
  /** Each name is also the tab's label. */
  names: readonly Name[];
  selectedName: Name;
  onSelect: (name: Name) => void;
}

/** A row of tabs below a screen's header. */
export function TabBar<Name extends string>({ names, selectedName, onSelect }: TabBarProps<Name>) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {names.map(name => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, !isLargeText && styles.equalTab]}
          >
            <AppText
              preset={isLargeText ? 'tickStrong' : 'label'}
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {name}
            </AppText>
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  equalTab: { flexBasis: 0 },
  label: { textAlign: 'center', paddingHorizontal: SPACING.xs },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3 },
});
