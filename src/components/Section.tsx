import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** An explanation below the content. */
  footnote?: string;
}

export function Section({ title, footnote, children }: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <AppText role="heading" preset="captionStrong" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText preset="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  text: { paddingHorizontal: SPACING.xs },
});
