import type { Page } from '@playwright/test';

interface TextFiber {
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  return?: TextFiber;
}

/** Sets the `fontScale` that the preview reports, and waits until the app has rendered with it. */
async function setFontScale(page: Page, scale: number) {
  await page.evaluate(async percent => {
    document.documentElement.style.fontSize = `${percent}%`;
    window.visualViewport!.dispatchEvent(new Event('resize'));
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, scale * 100);
}

/**
 * Multiplies each font size and line height by `scale`, as a phone's text size setting does.
 * react-native-web drops the props that cap the scale, so they are read from React's fibers.
 * Returns a function that restores the sizes.
 */
export async function scaleText(page: Page, scale: number) {
  await setFontScale(page, scale);
  const originalStyles = await page.evaluateHandle(requestedScale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea'),
    ];
    const measurements = elements.map(element => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = (fiberEntry?.[1] as TextFiber | undefined)?.return;
      let maxScale: number | undefined;
      while (fiber && maxScale === undefined) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        fiber = fiber.return;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize,
        lineHeight,
        scale: Math.min(requestedScale, maxScale ?? Infinity),
      };
    });
    return measurements.map(({ element, fontSize, lineHeight, scale: elementScale }) => {
      const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
      }
      return { element, original };
    });
  }, scale);
  return async () => {
    await originalStyles.evaluate(entries =>
      entries.forEach(({ element, original }) => Object.assign(element.style, original)),
    );
    await setFontScale(page, 1);
  };
}
