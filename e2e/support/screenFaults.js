import axe from "axe-core";

const MOST_SETTLING = 3000;

/** Runs in the page: says which text on the top screen or sheet is cut off, or split inside a word. */
async function layoutFaults() {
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
  const faults = document.documentElement.scrollWidth > innerWidth ? ["scrolls sideways"] : [];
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

/** A list measures itself again some frames after a resize, so a fault counts only if it lasts. */
async function lastingFaults({ page }) {
  const deadline = Date.now() + MOST_SETTLING;
  for (;;) {
    const faults = await page.evaluate(layoutFaults);
    if (!faults.length || Date.now() > deadline) return faults;
  }
}

async function accessFaults({ page }) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id} in ${nodes[0].html.slice(0, 200)}`);
}

/** What is wrong with the screen in view, at each width and in an axe scan. SCREENSHOTS=1 also saves its pictures. */
export async function faultsOn(app, name, { widths = [360, 820, 390], scan = true } = {}) {
  const faults = [];
  for (const width of widths) {
    await app.page.setViewportSize({ width, height: 844 });
    if (process.env.SCREENSHOTS) await app.screenshot(`${name} ${width}`);
    for (const fault of await lastingFaults(app)) faults.push(`${name} at ${width} ${fault}`);
  }
  if (scan) for (const fault of await accessFaults(app)) faults.push(`${name}: ${fault}`);
  return faults;
}
