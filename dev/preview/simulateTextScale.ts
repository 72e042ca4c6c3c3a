import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Imitates the phone's text size setting. Call it after the app's modules have created their styles. */
export function simulateTextScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = dimension => ({ ...getDimensions(dimension), fontScale });
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  const styleRules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  for (const { style } of styleRules) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `${parseFloat(value) * fontScale}px`);
      }
    }
  }
}
