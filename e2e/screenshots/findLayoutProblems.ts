/** Runs in the page. Lists text that is cut off or broken inside a word, and touch targets below 44 pt. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const problems = new Set<string>();

  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[data-testid=pager] [aria-hidden=true]');
  const isInSideScroller = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || isInSideScroller(element.parentElement));

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element || !isShown(element)) continue;
    const text = node.textContent ?? '';
    if (element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1) {
      problems.add(`truncated: ${text}`);
    }

    for (const word of text.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\d]+/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const lineTops = new Set([...range.getClientRects()].map((rectangle) => Math.round(rectangle.top)));
      if (lineTops.size > 1) problems.add(`broken word: ${word[0]}`);
      if ((left < -1 || right > innerWidth + 1) && !isInSideScroller(element)) {
        problems.add(`off screen: ${text}`);
      }
    }
  }

  for (const control of document.querySelectorAll('[role=button], [role=radio], [role=switch], [role=tab]')) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.add(`target of ${Math.round(width)} × ${Math.round(height)}: ${control.ariaLabel}`);
    }
  }
  return [...problems];
}
