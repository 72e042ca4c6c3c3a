import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../lib/theme/ColorsContext';
import { SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Leaves the leading edge to the navigator's back swipe. */
const SWIPE_HIT_SLOP = { left: -40 };

interface SwipeToDeleteProps {
  itemName: string;
  onDelete: () => void;
  style: StyleProp<ViewStyle>;
  /** The row must ignore presses while isSwiped, because a swipe with a mouse also ends in one. */
  children: (isSwiped: boolean) => ReactNode;
}

interface CloseListenerProps {
  translation: SharedValue<number>;
  onClose: () => void;
}

/** Swipeable does not call onSwipeableClose when the row returns after a cancelled gesture. */
function CloseListener({ translation, onClose }: CloseListenerProps) {
  useAnimatedReaction(
    () => translation.get() === 0,
    (isClosed, wasClosed) => {
      if (isClosed && wasClosed === false) {
        scheduleOnRN(onClose);
      }
    },
  );
  return null;
}

/** A row that uncovers a Delete button when it is swiped to the left. */
export function SwipeToDelete({ itemName, onDelete, style, children }: SwipeToDeleteProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  const renderDeleteButton = (_progress: unknown, translation: SharedValue<number>) => (
    <>
      <CloseListener translation={translation} onClose={handleClose} />
      <Touchable
        aria-label={`Delete ${itemName}`}
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
        style={[styles.button, { backgroundColor: colors.errorContainer }]}
      >
        <Icon name="trash-can-outline" color="error" />
        <AppText preset="captionStrong" color="error">
          Delete
        </AppText>
      </Touchable>
    </>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      hitSlop={SWIPE_HIT_SLOP}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={handleClose}
      containerStyle={style}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
});
