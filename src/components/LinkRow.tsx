import { compact } from 'es-toolkit';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ROW_STYLE, RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  caption?: string;
  valueText?: string;
}

/** A row of a RowGroup that opens a screen or a dialog. */
export function LinkRow({ label, onPress, icon, caption, valueText }: LinkRowProps) {
  return (
    <Touchable
      aria-label={compact([label, caption, valueText]).join(', ')}
      onPress={() => onPress()}
      style={ROW_STYLE}
    >
      {icon && <Icon name={icon} color="primary" />}
      <RowLabel label={label} caption={caption} />
      {valueText !== undefined && <AppText color="textSecondary">{valueText}</AppText>}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}
