/**
 * Runs in the page. Measures every word on show, and lists those that leave the window, are cut off
 * by or spill out of a box, are split across lines, or lie on other words.
 */
export function layoutFaults() {
  const SLACK = 1.5;
  const LEAST_SCROLLING_HEIGHT = 120;
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX' },
    { from: 'top', to: 'bottom', overflow: 'overflowY' },
  ];
  const faults = new Set();
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);
  const styles = new Map();
  const styleOf = (element) =>
    styles.get(element) ?? styles.set(element, getComputedStyle(element)).get(element);

  /** A font's box is taller than its letters. */
  function ink({ left, right, top, bottom, height }) {
    return { left, right, top: top + height / 5, bottom: bottom - height / 5 };
  }

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > SLACK).map(ink);
  }

  function checkBoxes(words, lines, parents) {
    for (const { from, to, overflow } of AXES) {
      for (const parent of parents) {
        const style = styleOf(parent);
        // A page scrolls only up and down, but a strip of tabs or filters may go sideways.
        const isStrip = style.overflowY === 'hidden';
        if (scrolls(style[overflow]) && (overflow === 'overflowY' || isStrip)) break;
        if (style[overflow] === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
        const box = parent.getBoundingClientRect();
        if (lines.some((line) => line[from] < box[from] - SLACK || line[to] > box[to] + SLACK)) {
          faults.add(`Does not fit its box (${from} to ${to}): ${words}`);
        }
      }
    }
  }

  function checkWordsWhole(node) {
    // A longer word cannot fit a narrow phone at twice the size, so it has to break somewhere.
    for (const { 0: word, index } of node.data.matchAll(/(?<!\S)[\w$,]{2,11}(?![\w@])/g)) {
      if (linesOf(node, index, index + word.length).length > 1) faults.add(`Split: ${word}`);
    }
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const placed = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const words = node.data.trim().slice(0, 40);
    if (!words || element.closest('textarea, [inert]')) continue;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

    const parents = ancestry(element);
    const { webkitLineClamp, textOverflow } = styleOf(element);
    const shortens = webkitLineClamp !== 'none' || textOverflow === 'ellipsis';
    const isPreview = shortens && node.data.includes(' ');
    const isTurned = parents.some((parent) => new DOMMatrix(styleOf(parent).transform).b !== 0);
    const lines = isPreview ? [ink(element.getBoundingClientRect())] : linesOf(node);
    checkBoxes(words, lines, parents);
    if (!isPreview && !isTurned) checkWordsWhole(node);

    const scroller = parents.find((parent) => scrolls(styleOf(parent).overflowY));
    if (scroller?.clientHeight < Math.min(LEAST_SCROLLING_HEIGHT, scroller?.scrollHeight)) {
      faults.add(`Only ${scroller.clientHeight} px are left to scroll in`);
    }
    // A toast floats over the page on purpose, and a turned word's box says little about it.
    if (!isTurned && !element.closest('[role=status][aria-live]')) {
      placed.push(...lines.map((line) => ({ ...line, words, node, scroller })));
    }
  }

  const meet = (a, b) =>
    AXES.every(({ from, to }) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK);
  placed.forEach((line, index) => {
    for (const other of placed.slice(index + 1)) {
      if (other.node !== line.node && other.scroller === line.scroller && meet(line, other)) {
        faults.add(`Overlap: ${line.words} | ${other.words}`);
      }
    }
  });
  return [...faults];
}
