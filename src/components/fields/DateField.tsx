import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { SPACING } from '../../lib/theme/metrics';
import {
  formatCalendarDate,
  getCalendarDate,
  parseCalendarDate,
} from '../../lib/units/calendarDate';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import { useInputBoxStyle } from './useInputBoxStyle';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

interface DateFieldProps extends FieldLayoutProps {
  /** YYYY-MM-DD. */
  value: string | undefined;
  onChange: (calendarDate: string) => void;
  /** When set, the date is optional and can be removed. */
  onClear?: () => void;
}

export function DateField({ value, onChange, onClear, ...frameProps }: DateFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused: isPickerOpen });
  const { label } = frameProps;
  const dateText = value ? formatCalendarDate(value) : 'Not set';

  return (
    <FieldFrame {...frameProps}>
      <View style={boxStyle}>
        <Touchable
          aria-label={`${label}, ${dateText}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <Icon name="calendar-blank-outline" color="primary" />
          <AppText
            preset={value ? 'label' : 'body'}
            color={value ? 'text' : 'textSecondary'}
            style={styles.text}
          >
            {dateText}
          </AppText>
        </Touchable>
        {value !== undefined && onClear && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
      <DatePickerModal
        visible={isPickerOpen}
        mode="single"
        locale={LOCALE}
        label={label}
        saveLabel="Done"
        startWeekOnMonday
        allowEditing={false}
        date={value ? parseCalendarDate(value) : undefined}
        onDismiss={() => setIsPickerOpen(false)}
        onConfirm={({ date }) => {
          setIsPickerOpen(false);
          if (date) {
            onChange(getCalendarDate(date));
          }
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1 },
});
