// A browser has no system text size. For screenshots, a `fontscalechange` event does what a phone does: Dimensions
// reports the scale, and each text grows by it up to its `maxFontSizeMultiplier`.
import { Dimensions } from 'react-native';

const ICON_FONT_FAMILY = 'ionicons';
const RENDER_DELAY_MS = 100;

/** react-native-web drops the scaling props before the DOM, so they are read from the component tree. */
function findMaxScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales every text with an animation, which overrides its style until it is canceled. */
function scaleTexts(fontScale) {
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')];
  return texts
    .filter((element) => !getComputedStyle(element).fontFamily.includes(ICON_FONT_FAMILY))
    .map((element) => {
      const scale = Math.min(fontScale, findMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
      return element.animate(keyframe, { fill: 'forwards' });
    });
}

export default function simulateFontScale() {
  const getDimensions = Dimensions.get;
  let fontScale = 1;
  let animations = [];

  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, { fontScale }));

  window.addEventListener('fontscalechange', (event) => {
    fontScale = event.detail;
    for (const animation of animations) animation.cancel();
    window.visualViewport.dispatchEvent(new Event('resize'));
    if (fontScale === 1) return;
    setTimeout(() => {
      animations = scaleTexts(fontScale);
    }, RENDER_DELAY_MS);
  });
}
