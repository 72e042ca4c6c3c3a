import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { useAppState } from '../../lib/store/useAppStore';
import { useColors } from '../../lib/theme/ColorsContext';
import { SPACING } from '../../lib/theme/metrics';

interface SendBarProps {
  sendAction: ButtonProps;
  /** A step to take before sending. */
  priorAction?: ButtonProps | null;
}

/** Pinned below the preview. children are shown above the recipient. */
export function SendBar({ sendAction, priorAction, children }: PropsWithChildren<SendBarProps>) {
  const colors = useColors();
  const { isWide, isPhoneLandscape, isLargeText } = useLayoutClass();
  const recipientEmail = useAppState(state => state.settings.recipientEmail);
  const size = isPhoneLandscape ? 'regular' : 'large';
  const priorButton = priorAction && <Button variant="primary" size={size} {...priorAction} />;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      {!isWide && priorButton}
      <View style={styles.row}>
        <View style={styles.summary}>
          {children}
          {!isLargeText && (
            <AppText preset="caption" color="textSecondary" numberOfLines={1}>
              {recipientEmail ? `To ${recipientEmail}` : 'PDF and CSV'}
            </AppText>
          )}
        </View>
        {isWide && priorButton}
        <Button
          variant={priorAction ? 'tonal' : 'primary'}
          size={size}
          icon="send-outline"
          style={styles.sendButton}
          {...sendAction}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1, gap: 2 },
  sendButton: { minWidth: 132 },
});
