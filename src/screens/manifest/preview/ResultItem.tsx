import { AppText } from '../../../components/AppText';
import { StatusText } from '../../../components/status/StatusText';
import type { ResultRow } from '../../../lib/manifest/manifest';
import { formatResultFigure } from '../../../lib/manifest/manifestText';
import { SplitLine } from './SplitLine';

export function ResultItem({ row }: { row: ResultRow }) {
  return (
    <SplitLine
      leading={
        <>
          <AppText>{row.label}</AppText>
          <AppText preset="caption" color="textSecondary">
            {row.note}
          </AppText>
        </>
      }
      trailing={
        <>
          <AppText preset="label">{formatResultFigure(row)}</AppText>
          <StatusText status={row.status} text={row.marginText} />
        </>
      }
    />
  );
}
