import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';

export type ViewInstance = ComponentRef<typeof View>;

/** A field reports its view while it has the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: ViewInstance | null) => void>(noop);

interface FieldScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field, with its label and message, in view as the keyboard opens. */
export function FieldScrollView({
  style,
  contentStyle,
  children,
}: PropsWithChildren<FieldScrollViewProps>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const focusedFieldRef = useRef<ViewInstance | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, fieldY, _width, fieldHeight) => {
        const { offsetY, height } = viewportRef.current;
        const minOffsetY = fieldY + fieldHeight + SPACING.md - height;
        const y = Math.min(Math.max(offsetY, minOffsetY), fieldY);
        if (y !== offsetY) {
          scrollViewRef.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: ViewInstance | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  // A panel or dialog that ends exactly at a row would otherwise give no sign that it scrolls.
  useEffect(() => {
    scrollViewRef.current?.flashScrollIndicators();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onContentSizeChange={revealFocusedField}
      // Once the user scrolls away, a change of size must not pull the field back into view.
      onScrollBeginDrag={() => setFocusedField(null)}
      onScroll={event => {
        viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
