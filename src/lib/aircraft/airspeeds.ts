import type { Flight } from '../records/flight';

const VY = { seaLevelKt: 65, lossKtPer1000Ft: 1 };
const VNE = {
  seaLevelKt: 155,
  lossKtPer1000Ft: 3,
  coldBelowOatC: -30,
  coldLossKt: 10,
  maxWithHookLoadKt: 80,
};

function getSpeedAtAltitudeKt(speed: typeof VY, pressureAltitudeFt: number): number {
  return speed.seaLevelKt - (speed.lossKtPer1000Ft * Math.max(0, pressureAltitudeFt)) / 1000;
}

export function getVyKt(pressureAltitudeFt: number): number {
  return getSpeedAtAltitudeKt(VY, pressureAltitudeFt);
}

/** Returns VNE with power on and doors closed. */
export function getVneKt({
  pressureAltitudeFt,
  oatC,
  hookLoadKg,
}: Pick<Flight, 'pressureAltitudeFt' | 'oatC' | 'hookLoadKg'>): number {
  const coldLossKt = oatC < VNE.coldBelowOatC ? VNE.coldLossKt : 0;
  const vneKt = getSpeedAtAltitudeKt(VNE, pressureAltitudeFt) - coldLossKt;
  return hookLoadKg > 0 ? Math.min(vneKt, VNE.maxWithHookLoadKt) : vneKt;
}
