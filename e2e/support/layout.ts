import AxeBuilder from '@axe-core/playwright';

/** Runs in the page: the texts that are cut short, broken inside a word, or off the side of the screen. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data, parentElement: element } = texts.currentNode;
    const isShown = data.trim() && element.checkVisibility({ visibilityProperty: true });
    if (!isShown || element.closest('[aria-hidden=true], svg')) continue;
    const { left, right } = element.getBoundingClientRect();
    const isCut =
      getComputedStyle(element).overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2);
    if (isCut && !element.closest('[data-testid=excerpt]')) faults.push(`cut short: ${data}`);
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`off screen: ${data}`);
    for (const { 0: word, index } of data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`broken: ${word}`);
    }
  }
  return faults;
}

/** What is wrong with the screen that shows: clipped text, and axe's serious and critical findings. */
export async function screenFaults(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...(await page.evaluate(clippedTexts)),
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
  ];
}
