import { useContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { FocusedFieldContext, type ViewInstance } from '../layout/FieldScrollView';
import { useLayoutClass } from '../layout/useLayoutClass';
import { StatusText } from '../status/StatusText';

export interface FieldLayoutProps {
  label: string;
  /** stacked puts the label above the control. row puts it beside, for use in a RowGroup. */
  layout?: 'stacked' | 'row';
  /** Replaces the label's text. label remains the accessible name. */
  labelView?: ReactNode;
  /** The control's width in the row layout. */
  controlWidth?: number;
  /** Shown below the control while there is no error or caution. */
  hint?: string;
  caution?: string | null;
  error?: string;
  /** For a field that is too narrow for its message. The parent must show the message instead. */
  isMessageHidden?: boolean;
  /** Further content below the message, which is also kept above the keyboard. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function FieldMessage({
  error,
  caution,
  hint,
}: Pick<FieldLayoutProps, 'error' | 'caution' | 'hint'>) {
  if (error) {
    return <StatusText status="exceeded" text={error} />;
  }
  if (caution) {
    return <StatusText status="caution" text={caution} />;
  }
  return hint ? (
    <AppText preset="caption" color="textSecondary">
      {hint}
    </AppText>
  ) : null;
}

/** The label and the message around a control. */
export function FieldFrame({
  label,
  layout = 'stacked',
  labelView,
  controlWidth = 124,
  hint,
  caution,
  error,
  isMessageHidden = false,
  footer,
  style,
  isFocused = false,
  children,
}: PropsWithChildren<FieldLayoutProps & { isFocused?: boolean }>) {
  const frameRef = useRef<ViewInstance>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const { isLargeText } = useLayoutClass();

  // error is a dependency because a message changes the height that must stay in view.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedField(frameRef.current);
    return () => setFocusedField(null);
  }, [isFocused, error, setFocusedField]);

  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={[styles.stack, layout === 'row' && styles.rowPadding, style]}
    >
      {layout === 'row' ? (
        <View style={isLargeText ? styles.stack : styles.row}>
          <View style={!isLargeText && styles.rowLabel}>
            {labelView ?? <AppText preset="label">{label}</AppText>}
          </View>
          <View style={!isLargeText && { width: controlWidth }}>{children}</View>
        </View>
      ) : (
        <>
          {labelView ?? (
            <AppText preset="caption" color="textSecondary">
              {label}
            </AppText>
          )}
          {children}
        </>
      )}
      {!isMessageHidden && <FieldMessage error={error} caution={caution} hint={hint} />}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs },
  rowPadding: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowLabel: { flex: 1 },
});
