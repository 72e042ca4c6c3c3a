import Color from 'color';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACES = ['background', 'surface', 'surfaceVariant'];

const TEXT_BACKGROUNDS = {
  text: [...SURFACES, 'primaryContainer'],
  textSecondary: [...SURFACES, 'primaryContainer', 'mapLand'],
  primary: [...SURFACES, 'primaryContainer'],
  onPrimary: ['primary', 'mapRoute'],
  success: ['surface', 'successContainer'],
  warning: ['surface', 'warningContainer'],
  error: ['surface', 'errorContainer'],
  mapRoute: ['surface'],
  onBrandSecondary: ['brand'],
};

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(Object.entries(TEXT_BACKGROUNDS))(
    '%s text has a contrast of at least 4.5',
    (textToken, backgroundTokens) => {
      const ratios = backgroundTokens.map(token =>
        Color(colors[textToken]).contrast(Color(colors[token])),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
