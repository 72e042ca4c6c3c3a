export interface PointMass {
  weightKg: number;
  armLongM: number;
  armLatM: number;
}

export interface MomentSum {
  weightKg: number;
  momentLongKgM: number;
  momentLatKgM: number;
}

const EMPTY_SUM: MomentSum = { weightKg: 0, momentLongKgM: 0, momentLatKgM: 0 };

/** Adds weightKg at the given arms. A negative weightKg removes it. */
export function addWeight(
  sum: MomentSum,
  weightKg: number,
  arms: Omit<PointMass, 'weightKg'>,
): MomentSum {
  return {
    weightKg: sum.weightKg + weightKg,
    momentLongKgM: sum.momentLongKgM + weightKg * arms.armLongM,
    momentLatKgM: sum.momentLatKgM + weightKg * arms.armLatM,
  };
}

export function sumMoments(masses: PointMass[]): MomentSum {
  return masses.reduce((sum, mass) => addWeight(sum, mass.weightKg, mass), EMPTY_SUM);
}
