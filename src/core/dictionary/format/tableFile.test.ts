import { openTableFile, packTableFile } from './tableFile';

const bytes = packTableFile('meanings', { meanings: new Map([['好', [1, 2]]]) });

test.each([0, 1, 2, 4])('opens a file at offset %i of its buffer', (offset) => {
  const view = Uint8Array.from([...new Uint8Array(offset), ...bytes]).subarray(offset);
  expect([...openTableFile('meanings', view).meanings.findValue('好')]).toEqual([1, 2]);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a truncated file', bytes.slice(0, -2)],
  ['an HTML page', new TextEncoder().encode('<!doctype html><html></html>')],
])('rejects %s', (_name, invalidBytes) => {
  expect(() => openTableFile('meanings', invalidBytes)).toThrow('is invalid or truncated');
});
