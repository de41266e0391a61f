import { expect as baseExpect, test as base } from '@playwright/test';

import { Driver } from './driver';

export const expect = baseExpect.extend({
  toBeColour(found, wanted, tolerance = 12) {
    return {
      pass: wanted.every((value, channel) => Math.abs(found[channel] - value) <= tolerance),
      message: () =>
        `rgb(${found}) should ${this.isNot ? 'not ' : ''}be within ${tolerance} of rgb(${wanted})`,
    };
  },
});

/** Every test also fails on a console error or warning, and on any request that leaves the preview. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('websocket', (socket) => problems.push(`Socket to ${socket.url()}`));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url().slice(0, 200));
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });
    await provide(new Driver(page));
    expect(problems).toEqual([]);
  },
});
