import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { COLUMN_STYLE } from '../../components/layout/ScrollContent';
import { useLayoutClass } from '../../components/layout/useLayoutClass';

interface FlightsHeaderProps {
  title: string;
  subtitle: string | undefined;
  searchField: ReactNode;
  onBack: () => void;
}

/** On a phone in landscape, searchField shares the title's row, which leaves room above the keyboard. */
export function FlightsHeader({ searchField, ...headerProps }: FlightsHeaderProps) {
  const { isPhoneLandscape } = useLayoutClass();
  return (
    <>
      <ScreenHeader {...headerProps}>
        {isPhoneLandscape && <View style={styles.trailing}>{searchField}</View>}
      </ScreenHeader>
      {!isPhoneLandscape && searchField && <View style={styles.below}>{searchField}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flex: 2 },
  below: { ...COLUMN_STYLE, paddingTop: 0 },
});
