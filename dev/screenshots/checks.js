import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['color-contrast'],
  resultTypes: ['violations'],
  preload: false,
  // axe accepts 3:1 for large text by default.
  checks: {
    'color-contrast': {
      options: { contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } } },
    },
  },
};
// axe skips text above a drawing, and text below a navigator's transparent layers.
const MEASUREMENT_STYLE = `
  svg, [aria-hidden=true]:has([role=button]) { visibility: hidden; }
  div { z-index: auto !important; }
`;

export async function findContrastProblems(app) {
  // Loading axe takes longer than running it, so each page loads it once.
  if (await app.evaluate(() => !window.axe)) {
    await app.evaluate(axe.source);
  }
  const styleElement = await app.addStyleTag({ content: MEASUREMENT_STYLE });
  const { violations } = await app.evaluate(options => window.axe.run(options), AXE_OPTIONS);
  await styleElement.evaluate(element => element.remove());
  return violations
    .flatMap(violation => violation.nodes)
    .map(node => `${node.any[0].message}: ${node.html}`);
}

/** Runs in the page. Describes each faulty control and each text that overflows sideways. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const ROLES = ['alert', 'button', 'checkbox', 'group', 'link', 'radio', 'switch', 'tab'];
  const CONTROL_SELECTOR = 'input, textarea, [role=button], [tabindex="0"]';
  const ICON_GLYPHS = /\p{Private_Use}/gu;

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const findVisibleElements = selector =>
    [...root.querySelectorAll(selector)].filter(
      element => element.offsetHeight > 0 && !element.closest('[aria-hidden=true]'),
    );
  const getLabel = element =>
    (element.ariaLabel ?? element.textContent).replace(ICON_GLYPHS, '').trim().slice(0, 60);

  function checkControl(element) {
    const { offsetWidth: width, offsetHeight: height, role } = element;
    const label = getLabel(element);
    // WCAG exempts a link in a sentence. A message bubble is text with a long-press shortcut.
    const isText = role === 'group' || element.parentElement.closest('[dir=auto]');
    const isTooSmall = !isText && Math.min(width, height) < MIN_TARGET_SIZE;
    return [
      !element.matches('input, textarea') && !ROLES.includes(role) && `"${label}" has no role`,
      !label && `a control with role ${role} has no label`,
      isTooSmall && `"${label}" has a ${width}×${height} target`,
    ];
  }

  function checkOverflow(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, display } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll') {
        return null;
      }
      const bounds = parent.getBoundingClientRect();
      const overflow = Math.max(bounds.left - left, right - bounds.right);
      if (display !== 'contents' && overflow > TOLERANCE) {
        return `"${getLabel(element)}" overflows by ${Math.round(overflow)}`;
      }
    }
    return null;
  }

  const problems = [
    ...findVisibleElements(CONTROL_SELECTOR).flatMap(checkControl),
    ...findVisibleElements('[dir=auto], [role=button]').map(checkOverflow),
  ];
  return [...new Set(problems.filter(Boolean))];
}
