import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET } from '../../lib/theme/metrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 26;

interface StepSliderProps {
  /** The accessible name. */
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  /** value in words, for screen readers. */
  valueText: string;
  onChange: (value: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/**
 * A slider that a screen reader can adjust, which the native one alone does not report. The native
 * slider counts steps from min, since its values are 32-bit floats and it treats 0 as unset.
 */
export function StepSlider({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
  onDraggingChange,
}: StepSliderProps) {
  const colors = useColors();
  // On iOS, a value prop that changes during a drag pulls the thumb back.
  const [valueAtDragStart, setValueAtDragStart] = useState<number | null>(null);

  function changeStepIndex(stepIndex: number): void {
    onChange(min + Math.round(stepIndex) * step);
  }

  function startDrag(): void {
    setValueAtDragStart(value);
    onDraggingChange(true);
  }

  function endDrag(stepIndex: number): void {
    changeStepIndex(stepIndex);
    setValueAtDragStart(null);
    onDraggingChange(false);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), min, max));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          testID={`${label} slider`}
          tapToSeek
          maximumValue={(max - min) / step}
          step={1}
          value={((valueAtDragStart ?? value) - min) / step}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          onSlidingStart={startDrag}
          onValueChange={changeStepIndex}
          onSlidingComplete={endDrag}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_TARGET } });
