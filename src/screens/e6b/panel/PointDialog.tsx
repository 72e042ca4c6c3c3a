import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/fields/TextField';
import { useFieldSequence } from '../../../components/fields/useFieldSequence';
import { formatCoordinates } from '../../../lib/e6b/formatCoordinates';
import type { LegPoint } from '../../../lib/e6b/legPoints';
import { parseCoordinates } from '../../../lib/e6b/parseCoordinates';
import { MAX_NAME_LENGTH } from '../../../lib/records/ranges';

const FIELD_IDS = ['coordinates', 'name'];
const EXAMPLES = [
  '46.2192, 7.3269',
  "N46°13.15' E007°19.61'",
  `46°13'09"N 7°19'37"E`,
  '461309N 0071937E',
];
const INVALID_COORDINATES_MESSAGE =
  'Enter a latitude up to 90° and a longitude up to 180°, with minutes and seconds under 60';

interface PointDialogProps {
  title: string;
  point: LegPoint | null;
  onSubmit: (point: LegPoint) => void;
  onCancel: () => void;
}

/** Takes typed or pasted coordinates, and shows how they were understood. */
export function PointDialog({ title, point, onSubmit, onCancel }: PointDialogProps) {
  const [typedText, setTypedText] = useState<string>();
  const [typedName, setTypedName] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { getFieldProps } = useFieldSequence(FIELD_IDS);

  const pointText = point ? formatCoordinates(point) : '';
  const text = typedText ?? pointText;
  const isMoved = text !== pointText;
  const coordinates = isMoved ? parseCoordinates(text) : point;
  // An airfield's identifier must not stay on a different position.
  const name = typedName ?? (isMoved ? '' : (point?.name ?? ''));

  function submitPoint(): void {
    setHasSubmitted(true);
    if (coordinates) {
      onSubmit({ ...coordinates, name: name.trim() || undefined });
    }
  }

  return (
    <FormDialog
      title={title}
      submitAction={{ label: 'Set point', onPress: submitPoint }}
      onCancel={onCancel}
    >
      <TextField
        label="Coordinates"
        value={text}
        onChange={setTypedText}
        hint={
          coordinates ? `Read as ${formatCoordinates(coordinates)}` : 'Latitude, then longitude'
        }
        error={hasSubmitted && !coordinates ? INVALID_COORDINATES_MESSAGE : undefined}
        inputProps={{ autoFocus: true, autoCapitalize: 'characters', placeholder: 'Type or paste' }}
        {...getFieldProps('coordinates')}
      />
      <TextField
        label="Name (optional)"
        value={name}
        onChange={setTypedName}
        inputProps={{ maxLength: MAX_NAME_LENGTH }}
        {...getFieldProps('name')}
      />
      <AppText preset="caption" color="textSecondary">
        <AppText preset="captionStrong">{'Any of these forms\n'}</AppText>
        {EXAMPLES.join('\n')}
      </AppText>
    </FormDialog>
  );
}
