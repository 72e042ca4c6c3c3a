import { StyleSheet } from 'react-native';
import { AIRCRAFT_TYPE } from '../lib/aircraft/aircraftType';
import { APP_NAME } from '../lib/appInfo';
import { useColors } from '../lib/theme/ColorsContext';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { HelicopterIllustration } from './HelicopterIllustration';

/** The app's name and the type that it covers. */
export function BrandCard() {
  const colors = useColors();
  return (
    <Card style={[styles.card, { backgroundColor: colors.brand }]}>
      <HelicopterIllustration width={240} />
      <AppText preset="result" color="onBrand" style={styles.name}>
        {APP_NAME}
      </AppText>
      <AppText color="onBrandSecondary" style={styles.type}>
        {AIRCRAFT_TYPE}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, paddingVertical: SPACING.xl },
  name: { marginTop: SPACING.md },
  type: { textAlign: 'center' },
});
