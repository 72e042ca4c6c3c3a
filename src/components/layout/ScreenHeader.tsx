import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useLayoutClass } from './useLayoutClass';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
}

/** children are the actions at the trailing edge. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const { isLargeText } = useLayoutClass();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" iconSize={32} label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" preset={isLargeText ? 'captionStrong' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            preset={isLargeText ? 'tick' : 'caption'}
            color="textSecondary"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 58,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
