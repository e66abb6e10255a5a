import { listBundleErrors } from './checkExports';

test('accepts a bundle of production modules', () => {
  expect(listBundleErrors(['/index.ts', '/src/startApp.tsx'], '/index.ts')).toEqual([]);
});

test.each(['/dev/fakes/memoryStore.ts', '/test/support/stores.ts'])('rejects %s', (module) => {
  expect(listBundleErrors(['/index.ts', module], '/index.ts')).toEqual([
    `contains the development module ${module}`,
  ]);
});

test("accepts a library's own dev directory", () => {
  const modules = ['/index.ts', '/node_modules/library/dev/index.js'];
  expect(listBundleErrors(modules, '/index.ts')).toEqual([]);
});

test('rejects a module list without the entry module', () => {
  expect(listBundleErrors([], '/index.ts')).toEqual(['lacks the entry module /index.ts']);
});
