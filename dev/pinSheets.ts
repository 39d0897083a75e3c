/**
 * A browser scrolls even a hidden overflow to reveal a control, which would leave a sheet askew if
 * one took the focus while it slides in. A clipped overflow cannot scroll.
 */
export function pinSheets(): void {
  const rules = new CSSStyleSheet();
  rules.replaceSync("div:has([role=dialog]) { overflow: clip !important }");
  document.adoptedStyleSheets.push(rules);
}
