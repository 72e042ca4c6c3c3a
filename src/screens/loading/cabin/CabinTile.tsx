import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Units } from '../../../lib/records/fieldSchemas';
import type { ColorToken } from '../../../lib/theme/colors';
import { useColors } from '../../../lib/theme/ColorsContext';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatValue, formatWeight } from '../../../lib/units/format';
import { getTileStyle, type TilePosition } from './cabinLayout';
import { TileText } from './TileText';

export interface TileLoad {
  fieldId: string;
  label: string;
  position: TilePosition;
  weightKg: number;
  occupantName?: string;
  isOverLimit: boolean;
}

interface CabinTileProps extends TileLoad {
  units: Units;
  hasInvalidEntry: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (fieldId: string) => void;
}

const APPEARANCES = {
  empty: { fill: 'surface', border: 'textSecondary', caption: 'textSecondary', value: 'primary' },
  loaded: { fill: 'primaryContainer', border: 'primary', caption: 'textSecondary', value: 'text' },
  selected: { fill: 'primary', border: 'primary', caption: 'onPrimary', value: 'onPrimary' },
  error: { fill: 'errorContainer', border: 'error', caption: 'error', value: 'error' },
} satisfies Record<string, Record<string, ColorToken>>;

function getAppearanceName(tile: CabinTileProps): keyof typeof APPEARANCES {
  if (tile.hasInvalidEntry || tile.isOverLimit) {
    return 'error';
  }
  if (tile.isSelected) {
    return 'selected';
  }
  return tile.weightKg > 0 ? 'loaded' : 'empty';
}

function describeLoad({ weightKg, units, hasInvalidEntry, isOverLimit }: CabinTileProps) {
  if (hasInvalidEntry) {
    return { text: '?', spokenText: 'needs attention' };
  }
  if (weightKg === 0) {
    return { text: '+', spokenText: 'empty' };
  }
  return {
    text: formatValue(weightKg, DISPLAY_UNITS[units].weight),
    spokenText: formatWeight(weightKg, units) + (isOverLimit ? ', over its limit' : ''),
  };
}

/** A seat, a hold, the tank or the hook on the cabin plan, with its load. */
export const CabinTile = memo((tile: CabinTileProps) => {
  const colors = useColors();
  const { fieldId, label, position, occupantName, isSelected, isDisabled, onPress } = tile;
  const appearanceName = getAppearanceName(tile);
  const appearance = APPEARANCES[appearanceName];
  const { text, spokenText } = describeLoad(tile);
  const caption = occupantName ?? position.caption;
  return (
    <Touchable
      aria-label={`${label}: ${compact([occupantName, spokenText]).join(', ')}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(fieldId)}
      style={[
        getTileStyle(position),
        styles.tile,
        appearanceName === 'empty' && styles.empty,
        isDisabled && styles.disabled,
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
      ]}
    >
      {caption !== undefined && (
        <TileText text={caption} font="caption" color={appearance.caption} />
      )}
      <TileText text={text} font="weight" color={appearance.value} />
      {appearanceName === 'error' && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name="close-octagon" size={16} color="error" />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { borderWidth: 1, paddingHorizontal: 2 },
  empty: { borderStyle: 'dashed' },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -6, right: -7, borderRadius: 8 },
});
