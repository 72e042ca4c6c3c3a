import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { BottomPanel } from '../../../components/layout/BottomPanel';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { StatusText } from '../../../components/status/StatusText';
import { SPACING } from '../../../lib/theme/metrics';

/** The button moves below a text that would be narrower than this. */
const MIN_TEXT_WIDTH = 110;

export interface PromptContent {
  title: string;
  lines?: string[];
  caution?: string;
  action?: ButtonProps;
}

/** One next step, pinned below the screen's content. */
export function Prompt({
  title,
  lines = [],
  caution,
  action,
  onDismiss,
}: PromptContent & { onDismiss?: () => void }) {
  const { fontScale } = useLayoutClass();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <BottomPanel>
      <View style={styles.row}>
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText preset="label">{title}</AppText>
            {lines.map(line => (
              <AppText key={line} preset="caption">
                {line}
              </AppText>
            ))}
            {caution !== undefined && <StatusText status="caution" text={caution} />}
          </View>
          {action && <Button {...action} style={styles.action} />}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label="Hide this suggestion"
            color="textSecondary"
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { maxWidth: '100%' },
  dismissButton: { marginRight: -SPACING.md },
});
