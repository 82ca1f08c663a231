/**
 * Runs in the page, so it references nothing outside its body. Returns a message for each text that
 * is clipped, broken mid-word or overlapping, and each control that is too small or unreachable.
 * It checks the view with testID `overlayId`, else the open modal, else the screen in front.
 */
export function findLayoutProblems(overlayId) {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_AREA_HEIGHT = 150;
  const TOLERANCE = 1.5;
  /** A longer run of letters, a URL or a package name is not a word, and may break anywhere. */
  const WORD_PATTERN = /(?<![\p{L}\d]|\/\S{0,80})[\p{L}\d]{2,20}(?![\p{L}\d]|\S{0,80}\/)/gu;
  const CONTROL_SELECTOR =
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=link], [role=slider], input, textarea, select';

  const root =
    document.querySelector(overlayId ? `[data-testid=${overlayId}]` : '[role=dialog]') ??
    document.body;

  function isShown(element) {
    // A tab that is not in front stays laid out, behind the others.
    const hiddenAncestor = element.closest('[aria-hidden=true]:has([role=heading])');
    return element.checkVisibility({ opacityProperty: true }) && hiddenAncestor === null;
  }

  function getAncestors(element) {
    return element ? [element, ...getAncestors(element.parentElement)] : [];
  }

  function isScrollable(element, axis) {
    return /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  }

  function getScrollArea(element) {
    return getAncestors(element).find(ancestor => isScrollable(ancestor, 'Y'));
  }

  function getLineRects(textNode, start = 0, end = textNode.data.trimEnd().length) {
    const range = new Range();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function listWords(element) {
    return [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
          word,
          rects: getLineRects(node, index, index + word.length),
        })),
      );
  }

  /** True if `element` extends past a painted or clipping ancestor that cannot scroll to it. */
  function overflowsAncestor(element, axis) {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const rect = element.getBoundingClientRect();
    for (const ancestor of getAncestors(element.parentElement)) {
      if (isScrollable(ancestor, axis)) {
        return false;
      }
      const style = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      const isBoundary =
        style[`overflow${axis}`] === 'hidden' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (
        isBoundary &&
        (rect[start] < bounds[start] - TOLERANCE || rect[end] > bounds[end] + TOLERANCE)
      ) {
        return true;
      }
    }
    return false;
  }

  function isClipped(element) {
    return overflowsAncestor(element, 'X') || overflowsAncestor(element, 'Y');
  }

  /** Leaves out the padding of an input, which can hold a button. */
  function getContentRect(element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const padding = element.matches('input')
      ? parseFloat(getComputedStyle(element).paddingRight)
      : 0;
    return { left, right: right - padding, top, bottom };
  }

  /** Content may pass under a floating control, so only elements that scroll together count. */
  function areOverlapping(first, second) {
    const [a, b] = [first, second].map(getContentRect);
    return (
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE &&
      !first.contains(second) &&
      !second.contains(first) &&
      getScrollArea(first.parentElement) === getScrollArea(second.parentElement)
    );
  }

  function isTooSmall(control) {
    // The row of a switch toggles it too.
    const target = control.role === 'switch' ? control.parentElement.parentElement : control;
    const { width, height } = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  /** True if some scroll position lets a tap on the middle of `control` reach it. */
  function isReachable(control) {
    const offsets = getAncestors(control).map(area => [area, area.scrollLeft, area.scrollTop]);
    const canTap = ['center', 'start'].some(block => {
      control.scrollIntoView({ block, inline: 'center', behavior: 'instant' });
      const { x, y, width, height } = control.getBoundingClientRect();
      // A disabled control ignores pointer events, so the tap reaches its parent.
      const target = control.ariaDisabled ? control.parentElement : control;
      const hitElement = document
        .elementsFromPoint(x + width / 2, y + height / 2)
        // The blocker of the tap that led to this state is about to go.
        .find(element => element.dataset.testid !== 'double-tap-blocker');
      return target.contains(hitElement ?? null);
    });
    offsets.forEach(([area, scrollLeft, scrollTop]) =>
      Object.assign(area, { scrollLeft, scrollTop }),
    );
    return canTap;
  }

  function isScrollAreaTooShort(element) {
    return (
      element.scrollHeight > element.clientHeight + TOLERANCE &&
      element.clientHeight < MIN_SCROLL_AREA_HEIGHT &&
      isScrollable(element, 'Y')
    );
  }

  function describeElement(element) {
    return `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  }

  function findShown(selector) {
    return [...root.querySelectorAll(selector)].filter(isShown);
  }

  // Icons are private-use glyphs, which the pattern leaves out.
  const texts = findShown('[dir=auto]:not(input, textarea)').filter(text =>
    /[\p{L}\d]/u.test(text.textContent),
  );
  // The input of a switch is transparent.
  const controls = [...root.querySelectorAll(CONTROL_SELECTOR)].filter(control =>
    isShown(control.parentElement),
  );
  const elements = [...texts, ...controls];

  return [
    ...(texts.length === 0 ? ['no text was found'] : []),
    ...elements.filter(isClipped).map(element => `${describeElement(element)} is clipped`),
    ...findShown('[dir=auto]:not(textarea), span')
      .flatMap(listWords)
      .filter(({ rects }) => rects.some(rect => rect.top > rects[0].top + TOLERANCE))
      .map(({ word }) => `"${word}" breaks mid-word`),
    ...elements.flatMap((first, index) =>
      elements
        .slice(index + 1)
        .filter(second => areOverlapping(first, second))
        .map(second => `${describeElement(first)} overlaps ${describeElement(second)}`),
    ),
    ...controls.filter(isTooSmall).map(control => `${describeElement(control)} is under 44 dp`),
    ...controls
      .filter(control => !isReachable(control))
      .map(control => `${describeElement(control)} is unreachable`),
    ...findShown('div')
      .filter(isScrollAreaTooShort)
      .map(area => `a scroll area is only ${area.clientHeight} dp high`),
  ];
}
