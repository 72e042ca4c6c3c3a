import { getScaleBar } from './getScaleBar';

// At this zoom the 21,600 NM of the equator are 21,600 pt long.
const ONE_NM_PER_PT_ZOOM = Math.log2(21600 / 256);

test.each([
  [0, 0, 50, 50],
  [60, 0, 20, 40],
  [0, 3, 10, 80],
  [60, 6, 0.5, 64],
])(
  'at latitude %d and %d zoom levels closer, shows %d NM as %d pt',
  (latitudeDeg, zoomChange, distanceNm, widthPt) => {
    const scaleBar = getScaleBar({
      latitudeDeg,
      longitudeDeg: 0,
      zoom: ONE_NM_PER_PT_ZOOM + zoomChange,
    });

    expect(scaleBar).toEqual({ distanceNm, widthPt: expect.closeTo(widthPt) });
  },
);
