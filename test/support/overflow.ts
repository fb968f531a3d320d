import type {Page} from '@playwright/test';

/** Visible texts that extend sideways beyond an ancestor, unless it scrolls or ends in an ellipsis. */
export function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1;
    const texts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      // A space at the end of a wrapped line hangs outside the box, so each word is measured.
      for (const word of (node.textContent ?? '').matchAll(/\S+/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const {left, right, width} = range.getBoundingClientRect();
        if (width === 0) continue;
        for (let parent = node.parentElement; parent; parent = parent.parentElement) {
          const style = getComputedStyle(parent);
          if (style.textOverflow === 'ellipsis' || /auto|scroll/.test(style.overflowX)) break;
          const hasVisibleEdge =
            style.overflowX === 'hidden' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
          const box = parent.getBoundingClientRect();
          if (hasVisibleEdge && (left < box.left - tolerance || right > box.right + tolerance)) {
            texts.push(word[0]);
            break;
          }
        }
      }
    }
    return texts;
  });
}

/** Visible yen amounts that wrap onto a second line or are cut off by an ellipsis. */
export function listBrokenAmounts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const amounts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const block = node.parentElement!.closest('div, h1, h2');
      if (!block?.checkVisibility({visibilityProperty: true})) continue;
      for (const amount of (node.textContent ?? '').matchAll(/¥[\d,]*\d/g)) {
        range.setStart(node, amount.index);
        range.setEnd(node, amount.index + amount[0].length);
        const lineCount = new Set([...range.getClientRects()].map(({top}) => top)).size;
        const {right, top} = range.getBoundingClientRect();
        const box = block.getBoundingClientRect();
        const isCutOff =
          getComputedStyle(block).overflowX !== 'visible' &&
          (right > box.right + 1 || top >= box.bottom - 1);
        if (lineCount > 1 || isCutOff) amounts.push(amount[0]);
      }
    }
    return amounts;
  });
}
