/** Runs in the page. Lists touch targets under 44 pt, and text that is cut off at the side. */
export function findLayoutDefects() {
  const MIN_TARGET_SIZE = 43.5;
  const findVisible = selector =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const getName = element => element.getAttribute('aria-label') ?? element.textContent;

  const smallTargets = findVisible('[role=button], [role=tab], [role=radio], [role=switch]').filter(
    element => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < MIN_TARGET_SIZE;
    },
  );
  // A text field scrolls, but a number field must show all of its digits.
  const clippedTexts = findVisible('[dir=auto]:not(input), input[inputmode=decimal]').filter(
    element =>
      getComputedStyle(element).textOverflow !== 'ellipsis' &&
      element.scrollWidth > element.clientWidth + 1,
  );
  return [
    ...smallTargets.map(element => `Target under 44 pt: ${getName(element)}`),
    ...clippedTexts.map(element => `Clipped text: ${getName(element)}`),
  ];
}
