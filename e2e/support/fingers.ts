import { expect } from "@playwright/test";

/** A point of an element, given as shares of its width and height. */
export async function pointOf(locator, across = 0.5, down = 0.5) {
  // A new card, or a sheet that is sliding in, starts out beyond the edge of the screen.
  await expect(() => locator.hover({ trial: true, force: true })).toPass({ timeout: 15_000 });
  const box = await locator.boundingBox();
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** Real touches, several at once, through the browser's own input pipeline. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const touching = new Map();
  let ids = 0;
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  async function down(point) {
    const id = ++ids;
    touching.set(id, { ...point, id });
    await send("touchStart", [...touching.values()]);
    return {
      async moveTo({ x, y }, steps = 12) {
        const from = touching.get(id);
        for (let step = 1; step <= steps; step++) {
          const along = (a, b) => a + ((b - a) * step) / steps;
          touching.set(id, { id, x: along(from.x, x), y: along(from.y, y) });
          await send("touchMove", [...touching.values()]);
        }
      },
      async lift() {
        await send("touchEnd", [touching.get(id)]);
        touching.delete(id);
      },
    };
  }

  return {
    down,
    hold: async (locator, across?) => down(await pointOf(locator, across)),
    async tap(locator, across?) {
      await (await this.hold(locator, across)).lift();
    },
    async drag(from, ...waypoints) {
      const finger = await down(from);
      for (const point of waypoints) await finger.moveTo(point);
      await finger.lift();
    },
  };
}
