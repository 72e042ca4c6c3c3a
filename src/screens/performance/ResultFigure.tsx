import { compact } from 'es-toolkit';
import { Figure } from '../../components/Figure';
import { getStatusLabel } from '../../components/status/statusAppearance';
import type { ResultDescription } from '../../lib/flight/describeResults';

const LOWER_BOUND_PREFIX = 'at least';

/** Returns a result as one sentence for screen readers. */
export function getResultLabel(
  title: string,
  { figure, status, marginText, note }: ResultDescription,
): string {
  const figureText =
    figure &&
    compact([figure.isLowerBound && LOWER_BOUND_PREFIX, figure.text, figure.unit]).join(' ');
  return compact([title, figureText, getStatusLabel(status, marginText), note]).join(', ');
}

interface ResultFigureProps extends Pick<ResultDescription, 'figure'> {
  isCompact?: boolean;
}

export function ResultFigure({ figure, isCompact = false }: ResultFigureProps) {
  const preset = isCompact ? 'value' : 'result';
  if (!figure) {
    // The empty unit keeps the line's height, so that a graph below it does not move during a drag.
    return <Figure preset={preset} text="—" unit="" color="textSecondary" />;
  }
  const prefix = figure.isLowerBound ? LOWER_BOUND_PREFIX : undefined;
  return <Figure preset={preset} prefix={prefix} text={figure.text} unit={figure.unit} />;
}
