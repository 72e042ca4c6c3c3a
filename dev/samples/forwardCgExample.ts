import { buildFlight, buildHelicopter, buildLoads } from './buildRecords';

export const FORWARD_CG_HELICOPTER = buildHelicopter({
  basicEmptyWeightKg: 1300,
  basicEmptyArmLongM: 3.53,
});

/** In limits at take-off (2,240 kg at 3.210 m), too far forward at landing (1,920 kg at 3.166 m). */
export const FORWARD_CG_FLIGHT = buildFlight({
  stations: buildLoads({
    pilot: 90,
    frontLeft: 90,
    rearRight: 85,
    rearInnerRight: 85,
    rearInnerLeft: 85,
    rearLeft: 85,
  }),
  fuelTakeoffKg: 420,
  fuelBurnKg: 320,
});
