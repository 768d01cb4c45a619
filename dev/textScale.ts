import {MAX_FONT_SCALES, TEXT_STYLES, type TextVariant} from '../src/theme/typography';

const scaledRules = new CSSStyleSheet();
document.adoptedStyleSheets.push(scaledRules);

/** Imitates Dynamic Type, which the browser lacks, by overriding the CSS rule of each text variant's size. */
export function applyTextScale(fontScale: number): void {
  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  const overrides = (Object.keys(TEXT_STYLES) as TextVariant[]).flatMap(variant => {
    const {fontSize} = TEXT_STYLES[variant];
    const scaledSize = fontSize * Math.min(fontScale, MAX_FONT_SCALES[variant]);
    return rules
      .filter(rule => rule.style.cssText === `font-size: ${fontSize}px;`)
      .map(rule => `${rule.selectorText} {font-size: ${scaledSize}px}`);
  });
  scaledRules.replaceSync(overrides.join('\n'));
}
