import { compact } from 'es-toolkit';
import { AppText } from '../../../components/AppText';
import { StatusText } from '../../../components/status/StatusText';
import type { LoadRow } from '../../../lib/manifest/manifest';
import { EDITED_ARM_LABEL, formatContent } from '../../../lib/manifest/manifestText';
import { SplitLine } from './SplitLine';

/** Returns "Arm 1.550 m · 0.360 R · 130.2 kg·m". A line does not break before the moment's unit. */
function describeArms({ isTotal, armLong, armLat, momentLong }: LoadRow): string {
  return compact([
    `${isTotal ? 'CG' : 'Arm'} ${formatContent(armLong)}`,
    armLat.value !== 0 && armLat.text,
    `${momentLong.text}\u00A0${momentLong.unit}`,
  ]).join(' · ');
}

function WeightLimit({ limit }: { limit: NonNullable<LoadRow['limit']> }) {
  return limit.isExceeded ? (
    <StatusText status="exceeded" text={`above max ${limit.max.text}`} />
  ) : (
    <AppText preset="caption" color="textSecondary">{`max ${limit.max.text}`}</AppText>
  );
}

export function LoadItem({ row }: { row: LoadRow }) {
  const preset = row.isTotal ? 'value' : 'body';
  return (
    <SplitLine
      leading={
        <>
          <AppText preset={preset}>{compact([row.label, row.note]).join(' · ')}</AppText>
          <AppText preset="caption" color="textSecondary">
            {describeArms(row)}
          </AppText>
          {row.hasEditedArms && (
            <StatusText status="unknown" icon="pencil-outline" text={EDITED_ARM_LABEL} />
          )}
        </>
      }
      trailing={
        <>
          <AppText preset={preset}>{formatContent(row.weight)}</AppText>
          {row.limit && <WeightLimit limit={row.limit} />}
        </>
      }
    />
  );
}
