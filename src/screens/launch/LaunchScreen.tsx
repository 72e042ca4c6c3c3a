import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { APP_NAME } from '../../lib/appInfo';
import { useColors } from '../../lib/theme/ColorsContext';
import { SPACING } from '../../lib/theme/metrics';

export function LaunchScreen() {
  const colors = useColors();
  return (
    <Screen>
      <View style={styles.content}>
        <AppText preset="result">{APP_NAME}</AppText>
        <ActivityIndicator aria-label="Opening your records" color={colors.textSecondary} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
