/** Runs in the page. Lists clipped text, controls with no name or too small, and weak contrast. */
export function audit() {
  const faults = [];
  const style = (element) => getComputedStyle(element);
  const lineage = (element) => (element ? [element, ...lineage(element.parentElement)] : []);
  const top =
    document.querySelector("[role=alertdialog]") ??
    document.querySelector("[role=dialog]") ??
    document.body;
  const shown = [...top.querySelectorAll("*")].filter(
    (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest("svg"),
  );

  const channels = (color) => color.match(/[\d.]+/g).map(Number);
  const over = (below, [red, green, blue, alpha = 1]) =>
    [red, green, blue].map((value, at) => value * alpha + below[at] * (1 - alpha));
  const luminance = (color) =>
    color
      .map((value) => (value <= 10 ? value / 3294 : ((value / 255 + 0.055) / 1.055) ** 2.4))
      .reduce((sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at], 0.05);

  function contrast(element) {
    const ground = lineage(element).reduceRight(
      (below, layer) => over(below, channels(style(layer).backgroundColor)),
      [255, 255, 255],
    );
    const ratio = luminance(over(ground, channels(style(element).color))) / luminance(ground);
    return Math.max(ratio, 1 / ratio);
  }

  /** Whether it sticks out of something that hides it, with no way to scroll it into view. */
  function isCutOff(element, overflow, near, far) {
    const box = element.getBoundingClientRect();
    for (const parent of lineage(element.parentElement)) {
      if (/auto|scroll/.test(style(parent)[overflow])) return false;
      if (
        parent.dataset.testid === "palette-scroll" &&
        document.querySelector("[data-testid=page-down]")
      )
        return false;
      const frame = parent.getBoundingClientRect();
      if (
        style(parent)[overflow] === "hidden" &&
        (box[near] < frame[near] - 1 || box[far] > frame[far] + 1)
      )
        return true;
    }
    return false;
  }

  for (const element of shown) {
    const text =
      [...element.childNodes].some(
        (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
      ) && element.textContent;
    const control = element.matches(
      "button, input, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=slider]",
    );
    if (!text && !control) continue;
    const name = element.ariaLabel || element.textContent;
    if (
      isCutOff(element, "overflowX", "left", "right") ||
      isCutOff(element, "overflowY", "top", "bottom")
    )
      faults.push(`cut off: ${name}`);

    if (text) {
      const overflows =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4;
      if (overflows && style(element).display !== "inline") faults.push(`clipped: ${text}`);
      if (contrast(element) < 4.5 && !element.closest("[aria-disabled=true]"))
        faults.push(`contrast ${contrast(element).toFixed(2)}: ${text}`);
    }
    if (control) {
      if (!name.trim()) faults.push(`unnamed: ${element.outerHTML.slice(0, 120)}`);
      if (Math.min(element.offsetWidth, element.offsetHeight) < 44)
        faults.push(`small ${element.offsetWidth}×${element.offsetHeight}: ${name}`);
    }
  }
  return faults;
}
