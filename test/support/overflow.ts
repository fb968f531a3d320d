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
