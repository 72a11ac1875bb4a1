interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The ink of one word on one line. */
interface Fragment extends Bounds {
  element: Element;
  /** An English word that wraps onto another line. Korean may wrap between any two blocks. */
  isSplitWord: boolean;
}

/**
 * Runs in the page, so it cannot use anything outside its body. Describes each text of the open
 * dialog, or else of the screen, that is clipped, leaves its box or the viewport's width, splits
 * a word, or overlaps other text. An ellipsis from `numberOfLines` above 1 is intended, and is not a fault.
 */
export function findTextFaults() {
  const TOLERANCE_PX = 1;
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const canvasContext = document.createElement('canvas').getContext('2d')!;

  function measureWord(node: Node, { 0: word, index }: RegExpExecArray): Fragment[] {
    const element = node.parentElement!;
    const { fontSize, fontFamily } = getComputedStyle(element);
    canvasContext.font = `${fontSize} ${fontFamily}`;
    const metrics = canvasContext.measureText(word);
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const rectangles = Array.from(range.getClientRects());
    const lineCount = new Set(rectangles.map(({ top }) => top)).size;
    return rectangles.map(({ left, right, top, bottom }) => ({
      element,
      isSplitWord: lineCount > 1 && /^[A-Za-z]+\W?$/.test(word),
      left,
      right,
      top: top + metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent,
      bottom: bottom - metrics.fontBoundingBoxDescent + metrics.actualBoundingBoxDescent,
    }));
  }

  function isEllipsized({ element, top }: Fragment) {
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    return isClamped && top > element.getBoundingClientRect().bottom;
  }

  function listFragments() {
    return Array.from(root.querySelectorAll('[dir="auto"], [dir="auto"] *'))
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .flatMap((element) => Array.from(element.childNodes))
      .filter((node) => node instanceof Text)
      .flatMap((node) => [...node.data.matchAll(/\S+/g)].flatMap((word) => measureWord(node, word)))
      .filter((fragment) => !isEllipsized(fragment));
  }

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** A box is an element that paints or clips. */
  function isBox(style: CSSStyleDeclaration) {
    const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderWidth !== '0px';
    return isPainted || style.overflow !== 'visible';
  }

  /** Text may leave a scroll view along its axis, provided that the view has room for one line. */
  function findBoundsFault({ element, left, right, top, bottom }: Fragment) {
    let scrollsX = false;
    let scrollsY = false;
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      if (style.overflowY === 'auto' && box.height < bottom - top) {
        return 'is in a scroll view that is shorter than one line';
      }
      scrollsX ||= style.overflowX === 'auto';
      scrollsY ||= style.overflowY === 'auto';
      const excessX = scrollsX ? 0 : Math.max(box.left - left, right - box.right);
      const excessY = scrollsY ? 0 : Math.max(box.top - top, bottom - box.bottom);
      if (isBox(style) && Math.max(excessX, excessY) > TOLERANCE_PX) {
        return style.overflow === 'visible' ? 'leaves its box' : 'is clipped';
      }
    }
    const isOutside = !scrollsX && Math.max(-left, right - innerWidth) > TOLERANCE_PX;
    return isOutside ? "is outside the viewport's width" : undefined;
  }

  function hasIntersection(allBounds: Bounds[]) {
    const listEdges = (edge: keyof Bounds) => allBounds.map((bounds) => bounds[edge]);
    const width = Math.min(...listEdges('right')) - Math.max(...listEdges('left'));
    const height = Math.min(...listEdges('bottom')) - Math.max(...listEdges('top'));
    return Math.min(width, height) > TOLERANCE_PX;
  }

  /** Text that is scrolled out of view does not overlap the text outside its scroll view. */
  function isOverlapping(first: Fragment, second: Fragment) {
    if (first.element === second.element || !hasIntersection([first, second])) {
      return false;
    }
    const clipBounds = [...listAncestors(first.element), ...listAncestors(second.element)]
      .filter((element) => !element.contains(first.element) || !element.contains(second.element))
      .filter((element) => getComputedStyle(element).overflow !== 'visible')
      .map((element) => element.getBoundingClientRect());
    return hasIntersection([first, second, ...clipBounds]);
  }

  /** Icon fonts use the private use area. */
  function describeText({ element }: Fragment) {
    return `"${element.textContent.replace(/\p{Private_Use}/gu, '<icon>').slice(0, 60)}"`;
  }

  const fragments = listFragments();
  if (fragments.length === 0) {
    return ['No text is visible'];
  }
  const faults = fragments.flatMap((fragment, index) => {
    const overlaps = fragments
      .slice(index + 1)
      .filter((other) => isOverlapping(fragment, other))
      .map((other) => `overlaps ${describeText(other)}`);
    return [findBoundsFault(fragment) ?? [], fragment.isSplitWord ? 'splits a word' : [], overlaps]
      .flat()
      .map((fault) => `${describeText(fragment)} ${fault}`);
  });
  return [...new Set(faults)];
}
