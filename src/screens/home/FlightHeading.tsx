import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';

interface FlightHeadingProps {
  caption: string;
  title: string;
  /** Follows the title, to show that it can be tapped. */
  icon?: IconName;
}

export function FlightHeading({ caption, title, icon }: FlightHeadingProps) {
  return (
    <View>
      <AppText preset="caption" color="textSecondary">
        {caption}
      </AppText>
      <View style={styles.titleRow}>
        <AppText preset="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {icon && <Icon name={icon} size={18} color="primary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
