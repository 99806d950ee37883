import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';

/** Every test fails on an uncaught error, and on a request that leaves this machine's loopback. */
export const test = base.extend<{ phone: Phone }>({
  phone: [
    async ({ page, context }, provide) => {
      const faults: string[] = [];
      page.on('pageerror', (error) => faults.push(String(error)));
      context.on('request', (request) => {
        const url = new URL(request.url());
        const isOutside = url.protocol.startsWith('http') && url.hostname !== '127.0.0.1';
        if (isOutside || !['GET', 'HEAD'].includes(request.method()))
          faults.push(`${request.method()} ${url}`);
      });
      await provide(new Phone(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
