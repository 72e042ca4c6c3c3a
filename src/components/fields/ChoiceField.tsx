import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export type ChoiceFieldProps<Value> = FieldLayoutProps & SegmentedControlProps<Value>;

/** A SegmentedControl with a visible label and a message. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
