/**
 * Runs in the page. Describes each word that is clipped, is broken across lines, leaves the screen
 * or its control, or overlaps another word. Scrolling out of view is not a fault, and neither is
 * text that is set to end in an ellipsis.
 */
export function findTextFaults() {
  const TOLERANCE_PX = 1;
  /** A glyph box is taller than its ink, so the boxes of adjacent lines may overlap this much. */
  const LEADING_FRACTION = 0.2;

  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const isTruncating = (style) =>
    style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function listWords(node) {
    const ancestors = listAncestors(node.parentElement);
    const styles = ancestors.map((ancestor) => getComputedStyle(ancestor));
    if (styles.some(isTruncating)) return [];
    const scroller = ancestors.find((_, index) => isScrollable(styles[index].overflowY));
    return [...node.data.matchAll(/[\p{L}\p{N}]+([,.:'’][\p{L}\p{N}]+)*/gu)].flatMap((match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineCount = range.getClientRects().length;
      const { left, right, top, bottom, height } = range.getBoundingClientRect();
      const inset = height * LEADING_FRACTION;
      const box = { left, right, top: top + inset, bottom: bottom - inset };
      return lineCount === 0 ? [] : [{ text: match[0], node, box, lineCount, ancestors, scroller }];
    });
  }

  function exceedsBounds({ box, ancestors }, overflowProperty, start, end) {
    for (const ancestor of ancestors) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (isScrollable(overflow)) return false;
      if (overflow === 'visible' && !ancestor.hasAttribute('aria-label')) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX) {
        return true;
      }
    }
    return false;
  }

  function hasOverlap(word, other) {
    const width =
      Math.min(word.box.right, other.box.right) - Math.max(word.box.left, other.box.left);
    const height =
      Math.min(word.box.bottom, other.box.bottom) - Math.max(word.box.top, other.box.top);
    return word.scroller === other.scroller && Math.min(width, height) > TOLERANCE_PX;
  }

  const words = [];
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (!walker.currentNode.parentElement.closest('[inert]')) {
      words.push(...listWords(walker.currentNode));
    }
  }
  if (words.length === 0) return ['The screen has no text'];

  return words.flatMap((word, index) => {
    const overlappedWord = words.slice(index + 1).find((other) => hasOverlap(word, other));
    const fault =
      (word.lineCount > 1 && 'is broken across lines') ||
      (exceedsBounds(word, 'overflowX', 'left', 'right') && 'overflows horizontally') ||
      (exceedsBounds(word, 'overflowY', 'top', 'bottom') && 'overflows vertically') ||
      (overlappedWord && `overlaps "${overlappedWord.text}"`);
    return fault ? [`"${word.text}" in "${word.node.data}" ${fault}`] : [];
  });
}
