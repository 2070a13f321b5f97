const TAPPABLE = ["button", "radio", "switch", "checkbox", "link"];
const SETTLE = 350;

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&");

const untilIdle = () => new Promise((resolve) => requestIdleCallback(() => resolve(true), { timeout: 300 }));

/** The few verbs that journeys are written in. They find things by the words that a person sees or hears. */
export function drive(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const text = (words) => shown(page.getByText(words));

  /** A control whose name is `name`, or starts with it. An open sheet's comes first. */
  function control(name) {
    const pattern = typeof name === "string" ? new RegExp(`^${escaped(name)}(?![\\w'])`) : name;
    const [first, ...others] = TAPPABLE.map((role) => page.getByRole(role, { name: pattern }));
    const named = shown(others.reduce((all, next) => all.or(next), first));
    const whileNoSheet = page.locator("body:not(:has([role=dialog])) *");
    return named.and(page.getByRole("dialog").last().locator("*").or(whileNoSheet)).first();
  }
  const field = (label) => shown(page.getByLabel(label, { exact: true }).and(page.locator("input, textarea"))).last();

  return {
    page,
    control,
    field,
    text,
    async tap(name) {
      // A sheet opens a moment after the tap that asked for it, and its controls come first.
      await page.waitForFunction(untilIdle);
      await control(name).click();
    },
    type: (label, value) => field(label).fill(value),
    see: (words) => text(words).first().waitFor(),
    seeNo: (words) => text(words).first().waitFor({ state: "detached" }),
    /** Opens a screen by its address under /app, without loading the app again. */
    goTo: (path) =>
      page.evaluate((address) => {
        history.pushState(null, "", address);
        dispatchEvent(new PopStateEvent("popstate"));
      }, `/app/${path}`),
    /** Saves a picture under e2e/screenshots, for a person to look at. */
    async screenshot(name) {
      await page.waitForTimeout(SETTLE);
      await page.screenshot({ path: `e2e/screenshots/${name.replace(/\W+/g, "-")}.png` });
    },
  };
}
