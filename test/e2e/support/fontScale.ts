/** Runs in the page. Multiplies the font size and line height of each text as it mounts. */
function observeAndScaleTexts(fontScale) {
  const scaledElements = new WeakSet();

  // react-native-web drops both scaling props, so they are read from the React tree.
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier >= 1) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  new MutationObserver(() => {
    // All sizes are read before any is written, because nested texts inherit them.
    const texts = [...document.querySelectorAll('body [dir], [dir] > span, select, input')]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const multiplier = getMultiplier(element);
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * multiplier}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * multiplier}px` : 'normal';
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's text size setting, which a browser does not have. Call it before navigating. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(observeAndScaleTexts, fontScale);
  // react-native-web reports a constant `fontScale` of 1.
  await page.route('**/index-*.js', async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replaceAll('{fontScale:1,', `{fontScale:${fontScale},`),
    });
  });
}
