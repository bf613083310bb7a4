/**
 * Runs in the page. Scales font sizes and line heights as a phone's text size setting does.
 * react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from
 * the props in React's tree. A `fontScale` of 1 restores the page.
 */
export function setFontScale(fontScale) {
  function getInheritedProp(element, name) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[name] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[name];
  }

  function computeScaledStyle(element) {
    const maxScale = getInheritedProp(element, 'maxFontSizeMultiplier') ?? Infinity;
    const isScalable = getInheritedProp(element, 'allowFontScaling') ?? true;
    const scale = isScalable ? Math.min(fontScale, maxScale) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  window.fontScaleOverrides?.forEach(override => override.cancel());
  const selector = '[dir=auto], [dir=auto] :is(span, a), input, textarea';
  const elements = fontScale === 1 ? [] : [...document.querySelectorAll(selector)];
  const styles = elements.map(computeScaledStyle);
  // A finished animation overrides a style without changing the attribute that React manages.
  window.fontScaleOverrides = elements.map((element, index) =>
    element.animate(styles[index], { fill: 'forwards' }),
  );
}
