/**
 * Returns a description of each layout fault on the visible screen. Runs in the page, so it can
 * reference nothing outside its own body.
 */
export function findLayoutProblems({ minContrastRatio }) {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 48;
  const MIN_DAY_CELL_WIDTH = 40;
  const TARGET_SELECTOR =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';
  // A word, a number, or a whole text of up to four Chinese characters.
  const UNBREAKABLE_TEXT = /[A-Za-z]{2,24}|\d+|^\p{Script=Han}{2,4}$/gu;

  const root =
    [...document.querySelectorAll('[role=dialog]')].findLast((dialog) =>
      dialog.checkVisibility(),
    ) ?? document.getElementById('root');
  const problems = [];

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** React Navigation keeps inactive tabs laid out behind the active one. */
  function isOnScreen(element) {
    const isBehind = listAncestors(element).some((item) => getComputedStyle(item).zIndex === '-1');
    return element.checkVisibility() && !isBehind;
  }

  function isScroller(element) {
    return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  }

  function listLineRects(node, startOffset = 0, endOffset = node.length) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  /** Returns the glyph box of each run of non-space characters, without the line spacing. */
  function listGlyphRects(node) {
    const fontSize = parseFloat(getComputedStyle(node.parentElement).fontSize);
    return [...node.data.matchAll(/\S+/g)]
      .flatMap((match) => listLineRects(node, match.index, match.index + match[0].length))
      .map((rect) => {
        const middle = rect.top + rect.height / 2;
        const { left, right } = rect;
        return { left, right, top: middle - fontSize * 0.4, bottom: middle + fontSize * 0.5 };
      });
  }

  function listTexts() {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.data.trim() === '' || !isOnScreen(node.parentElement)) continue;
      const ancestors = listAncestors(node.parentElement);
      const label = JSON.stringify(node.data.slice(0, 40));
      const scroller = ancestors.find(isScroller);
      texts.push({ node, ancestors, label, scroller, rects: listGlyphRects(node) });
    }
    return texts;
  }

  function checkClipping({ ancestors, label, scroller, rects }) {
    const verticalBounds = scroller ? ancestors.slice(0, ancestors.indexOf(scroller)) : ancestors;
    const isOutside = ancestors.some((ancestor) => {
      if (['inline', 'contents'].includes(getComputedStyle(ancestor).display)) return false;
      const box = ancestor.getBoundingClientRect();
      return rects.some(
        (rect) =>
          rect.left < box.left - TOLERANCE ||
          rect.right > box.right + TOLERANCE ||
          (verticalBounds.includes(ancestor) &&
            (rect.top < box.top - TOLERANCE || rect.bottom > box.bottom + TOLERANCE)),
      );
    });
    if (isOutside) problems.push(`Text is clipped or leaves its container: ${label}`);
  }

  function checkLineBreaks({ node }) {
    for (const match of node.data.matchAll(UNBREAKABLE_TEXT)) {
      const rects = listLineRects(node, match.index, match.index + match[0].length);
      if (rects.some((rect) => rect.top >= rects[0].top + rects[0].height / 2)) {
        problems.push(`Word breaks across lines: "${match[0]}"`);
      }
    }
  }

  function doRectsOverlap(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  function checkOverlap(text, index, texts) {
    for (const other of texts.slice(index + 1)) {
      if (other.scroller !== text.scroller) continue;
      if (text.rects.some((rect) => other.rects.some((item) => doRectsOverlap(rect, item)))) {
        problems.push(`Texts overlap: ${text.label} and ${other.label}`);
      }
    }
  }

  function parseColor(cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
  }

  function getLuminance({ channels }) {
    const [red, green, blue] = channels
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function checkContrast({ ancestors, label }) {
    // WCAG exempts disabled controls.
    if (ancestors.some((ancestor) => ancestor.ariaDisabled === 'true')) return;
    const foreground = parseColor(getComputedStyle(ancestors[0]).color);
    const background = ancestors
      .map((ancestor) => parseColor(getComputedStyle(ancestor).backgroundColor))
      .find((color) => color.alpha === 1);
    const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
    const ratio = Math.max(...luminances) / Math.min(...luminances);
    if (ratio < minContrastRatio) problems.push(`Contrast is ${ratio.toFixed(1)}:1: ${label}`);
  }

  function checkTarget(element) {
    if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) return;
    const { width, height } = element.getBoundingClientRect();
    const minWidth = element.dataset.testid === 'day-cell' ? MIN_DAY_CELL_WIDTH : MIN_TARGET_SIZE;
    if (width < minWidth - 0.1 || height < MIN_TARGET_SIZE - 0.1) {
      problems.push(`Target is ${width} × ${height}: "${element.ariaLabel}"`);
    }
    if (!element.ariaLabel) problems.push(`Control has no name: "${element.textContent}"`);
  }

  function checkPlaceholder(input) {
    if (input.value !== '' || !isOnScreen(input)) return;
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = font;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(input.placeholder).width > availableWidth + TOLERANCE) {
      problems.push(`Placeholder is clipped: "${input.placeholder}"`);
    }
  }

  function checkHorizontalOverflow(element) {
    if (isScroller(element) && element.scrollWidth > element.clientWidth + TOLERANCE) {
      problems.push(`Content is ${element.scrollWidth} wide in ${element.clientWidth}`);
    }
  }

  const texts = listTexts();
  if (texts.length === 0) problems.push('The screen has no text');
  texts.forEach(checkClipping);
  texts.forEach(checkLineBreaks);
  texts.forEach(checkOverlap);
  texts.forEach(checkContrast);
  root.querySelectorAll(TARGET_SELECTOR).forEach(checkTarget);
  root.querySelectorAll('input[placeholder]').forEach(checkPlaceholder);
  root.querySelectorAll('div').forEach(checkHorizontalOverflow);
  return [...new Set(problems)];
}
