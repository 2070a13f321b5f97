/** Runs in the page: sizes each text as a phone would, by the limits in its React props. */
function scaleTexts(fontScale) {
  function limitsOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith("__reactFiber"))];
    do {
      const props = fiber?.memoizedProps ?? {};
      if (props.allowFontScaling === false || props.maxFontSizeMultiplier) return props;
      fiber = fiber?.return;
    } while (fiber && typeof fiber.type !== "string");
    // A nested text inherits its parent's limits.
    return node.matches("span") ? limitsOf(node.parentElement) : {};
  }

  const scaled = new WeakSet();
  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")]
      .filter((node) => !scaled.has(node))
      .map((node) => {
        const { fontSize, lineHeight } = getComputedStyle(node);
        return { node, fontSize, lineHeight, ...limitsOf(node) };
      });
    for (const { node, fontSize, lineHeight, allowFontScaling = true, maxFontSizeMultiplier = Infinity } of fresh) {
      scaled.add(node);
      const factor = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
      node.style.fontSize = `calc(${fontSize} * ${factor})`;
      node.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Reloads the app as on a phone whose text size is turned up. A browser has no such setting, and
 * react-native-web reports a `fontScale` of 1, so that is changed on its way to the page.
 */
export async function enlargeText({ page }, fontScale = 2) {
  await page.route(/_expo\/static\/js\/.*\.js$/, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript",
      body: script.replaceAll("fontScale:1,", `fontScale:${fontScale},`),
    });
  });
  await page.addInitScript(scaleTexts, fontScale);
  await page.reload();
}
