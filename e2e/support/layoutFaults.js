/** Runs in the page: says which text on the top screen or sheet is cut off, split inside a word, or drawn over other text. */
export async function layoutFaults() {
  const LONGEST_WORD = 13;
  const SLACK = 2;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

  const scrollerOf = (node, axis) =>
    node && (/auto|scroll/.test(getComputedStyle(node)[axis]) ? node : scrollerOf(node.parentElement, axis));

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const top = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const faults = [];
  for (const node of top.querySelectorAll("[dir=auto]:not(input, textarea)")) {
    if (node.closest("[aria-hidden=true]") || !node.checkVisibility() || !node.textContent.trim()) continue;
    const say = (fault) => faults.push(`${fault} "${node.textContent.slice(0, 60)}"`);
    const box = node.getBoundingClientRect();
    const frame = node.closest("button, [role=radio], [role=switch]")?.getBoundingClientRect();

    if (!scrollerOf(node, "overflowX") && (box.right > innerWidth + SLACK || box.left < -SLACK)) say("cuts off");
    else if (!scrollerOf(node, "overflowY") && box.bottom > innerHeight + SLACK) say("hides");
    else if (frame && box.right > frame.right + SLACK) say("spills");
    else if (box.width < SLACK) say("leaves no room for");

    const splits = (text) =>
      [...text.data.matchAll(/[^\s\-–/]+/g)].some(
        ({ 0: word, index }) =>
          word.length <= LONGEST_WORD && new Set(linesOf(text, index, index + word.length).map(({ y }) => y)).size > 1,
      );
    if ([...node.childNodes].filter((child) => child instanceof Text).some(splits)) say("splits a word of");
  }
  return faults;
}
