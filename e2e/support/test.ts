import { test as base, expect } from "@playwright/test";
import { appOn } from "./app";
import { spyOnAudio } from "./audioSpy";

export { expect };

/** Every test also checks that nothing throws and that no request leaves the app's origin. */
export const test = base.extend({
  async app({ page, context, baseURL }, use) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) faults.push(`A request to ${request.url()}`);
    });
    await page.addInitScript(spyOnAudio);
    await use(await appOn(page));
    expect(faults).toEqual([]);
  },
});
