import type { Coordinates } from './coordinates';

const STEPS_PER_MINUTE = 100;
const STEPS_PER_DEGREE = 60 * STEPS_PER_MINUTE;

const AXIS_FORMATS = {
  latitude: { positiveLetter: 'N', negativeLetter: 'S', degreeDigitCount: 2 },
  longitude: { positiveLetter: 'E', negativeLetter: 'W', degreeDigitCount: 3 },
};

function formatAngle(angleDeg: number, axis: keyof typeof AXIS_FORMATS): string {
  const { positiveLetter, negativeLetter, degreeDigitCount } = AXIS_FORMATS[axis];
  // Rounding before the split carries 59.999' into the degrees.
  const stepCount = Math.round(Math.abs(angleDeg) * STEPS_PER_DEGREE);
  const letter = angleDeg < 0 && stepCount > 0 ? negativeLetter : positiveLetter;
  const degrees = String(Math.floor(stepCount / STEPS_PER_DEGREE));
  const minutes = ((stepCount % STEPS_PER_DEGREE) / STEPS_PER_MINUTE).toFixed(2);
  return `${letter}${degrees.padStart(degreeDigitCount, '0')}°${minutes.padStart(5, '0')}'`;
}

/** Returns degrees and decimal minutes to 0.01' (19 m), such as N46°13.15' E007°19.61'. */
export function formatCoordinates({ latitudeDeg, longitudeDeg }: Coordinates): string {
  return `${formatAngle(latitudeDeg, 'latitude')} ${formatAngle(longitudeDeg, 'longitude')}`;
}
