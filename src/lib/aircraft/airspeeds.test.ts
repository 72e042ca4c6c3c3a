import { getVneKt, getVyKt } from './airspeeds';

test.each([
  [-1000, 65],
  [0, 65],
  [10000, 55],
])('Vy at %d ft is %d kt', (pressureAltitudeFt, expectedKt) => {
  expect(getVyKt(pressureAltitudeFt)).toBe(expectedKt);
});

test.each([
  [-1000, 15, 0, 155],
  [10000, -30, 0, 125],
  [10000, -31, 0, 115],
  [0, 15, 500, 80],
])(
  'VNE at %d ft and %d °C with hookLoadKg=%d is %d kt',
  (pressureAltitudeFt, oatC, hookLoadKg, expectedKt) => {
    expect(getVneKt({ pressureAltitudeFt, oatC, hookLoadKg })).toBe(expectedKt);
  },
);
