import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StepSlider } from '../../components/fields/StepSlider';
import { useInputBoxStyle } from '../../components/fields/useInputBoxStyle';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { Touchable } from '../../components/Touchable';
import { DENSITY_ALTITUDE_DISPLAY_STEP_FT } from '../../lib/flight/describeResults';
import {
  SLIDER_SCALES,
  snapCondition,
  type ConditionName,
} from '../../lib/performance/snapConditions';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatAltitude, formatSignedNumber } from '../../lib/units/format';
import { roundToStep } from '../../lib/units/rounding';
import { CONDITION_FIELDS, formatCondition } from './conditionFields';
import { useSetConditions } from './useSetConditions';
import { useSetIsDragging } from './useSetIsDragging';

interface ConditionSlidersProps {
  onEditValue: (name: ConditionName) => void;
}

interface ConditionSliderProps extends ConditionSlidersProps {
  name: ConditionName;
  value: number;
  caption: string;
}

const ConditionSlider = memo(({ name, value, caption, onEditValue }: ConditionSliderProps) => {
  const { isNarrow, isPhoneLandscape, isLargeText } = useLayoutClass();
  const isCompact = isNarrow || isPhoneLandscape || isLargeText;
  const boxStyle = useInputBoxStyle({});
  const setConditions = useSetConditions();
  const setIsDragging = useSetIsDragging();
  const { label, format, formatValue } = CONDITION_FIELDS[name];
  const scale = SLIDER_SCALES[name];
  const valueText = formatCondition(name, value);
  const setValue = (newValue: number) =>
    setConditions({ [name]: snapCondition(name, newValue, 'nearest') });

  return (
    <View>
      <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
        <View style={isLargeText ? styles.inlineLabels : styles.stackedLabels}>
          <AppText preset={isCompact ? 'captionStrong' : 'label'}>{label}</AppText>
          <AppText preset={isLargeText ? 'tick' : 'caption'} color="textSecondary">
            {caption}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={`Decrease ${label}`}
            fill="primaryContainer"
            isDisabled={value <= scale.min}
            onPress={() => setValue(value - scale.step)}
          />
          <Touchable
            aria-label={`${label}, ${valueText}`}
            accessibilityHint="Opens the keypad"
            onPress={() => onEditValue(name)}
            style={[
              boxStyle,
              styles.value,
              isCompact && styles.compactValue,
              isLargeText && styles.fullRowValue,
            ]}
          >
            <Figure preset="value" text={formatValue(value)} unit={format.unit.symbol} />
          </Touchable>
          <IconButton
            icon="plus"
            label={`Increase ${label}`}
            fill="primaryContainer"
            isDisabled={value >= scale.max}
            onPress={() => setValue(value + scale.step)}
          />
        </View>
      </View>
      <View style={styles.track}>
        <StepSlider
          {...scale}
          label={label}
          value={value}
          valueText={valueText}
          onChange={setValue}
          onDraggingChange={setIsDragging}
        />
      </View>
    </View>
  );
});

export function ConditionSliders({ onEditValue }: ConditionSlidersProps) {
  const { flight, performance } = useFlightEvaluation();
  const densityAltitudeFt = roundToStep(
    performance.densityAltitudeFt,
    DENSITY_ALTITUDE_DISPLAY_STEP_FT,
  );
  return (
    <View style={styles.sliders}>
      <ConditionSlider
        name="pressureAltitudeFt"
        value={flight.pressureAltitudeFt}
        caption={`DA ${formatAltitude(densityAltitudeFt)}`}
        onEditValue={onEditValue}
      />
      <ConditionSlider
        name="oatC"
        value={flight.oatC}
        caption={`ISA ${formatSignedNumber(performance.isaDeviationC).replace(/^0$/, '±0')}`}
        onEditValue={onEditValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { marginBottom: -SPACING.sm },
  header: { zIndex: 1 },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  stackedLabels: { flex: 1 },
  inlineLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  stepper: { flexDirection: 'row', gap: SPACING.xs },
  value: { minWidth: 104, justifyContent: 'center' },
  compactValue: { minWidth: 84 },
  // Beside the labels, Yoga would let a growing value widen the stepper to the whole row.
  fullRowValue: { flexGrow: 1 },
  // The slider's touch target is much taller than its track, so it extends behind the headers.
  track: { marginVertical: -SPACING.xs },
});
