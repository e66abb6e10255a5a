import type { Page } from '@playwright/test';

import { STORE_NAME } from '../../src/device/storage/storeName';

/** Writes `entries` to the app's IndexedDB store without starting the app. */
export async function seedBrowserStore(page: Page, entries: ReadonlyMap<string, string>) {
  await page.goto('/metadata.json');
  await page.evaluate(
    ({ name, json }) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(name, 1);
        request.addEventListener('upgradeneeded', () =>
          request.result.createObjectStore('records'),
        );
        request.addEventListener('error', reject);
        request.addEventListener('success', () => {
          const transaction = request.result.transaction('records', 'readwrite');
          for (const [key, value] of JSON.parse(json) as [string, string][]) {
            transaction.objectStore('records').put(value, key);
          }
          transaction.addEventListener('complete', () => resolve(undefined));
          transaction.addEventListener('abort', reject);
        });
      }),
    { name: STORE_NAME, json: JSON.stringify([...entries]) },
  );
}
