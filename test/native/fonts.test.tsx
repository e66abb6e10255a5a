import fs from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { parse } from 'opentype.js';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { FONT_FAMILIES } from '../../src/ui/theme/fontFamilies';
import { renderApp } from '../support/renderApp';
import { setWindowSize } from './windowSize';

function readPostScriptName(fontFile) {
  const font = parse(new Uint8Array(fs.readFileSync(fontFile)).buffer, { lowMemory: true });
  return font.getEnglishName('postScriptName');
}

test('Han text uses the name under which the platform registers the embedded font', () => {
  const [, { fonts }] = appConfig.expo.plugins.find(([name]) => name === 'expo-font');
  const expected = Platform.OS === 'ios' ? readPostScriptName(fonts[0]) : path.parse(fonts[0]).name;
  expect(FONT_FAMILIES.han).toBe(expected);
});

test("text is mounted again when the system's font size changes", async () => {
  setWindowSize({ width: 390, height: 844, fontScale: 1 });
  await renderApp();
  const oldLabel = screen.getByText('Next');
  act(() => setWindowSize({ width: 390, height: 844, fontScale: 1.5 }));
  expect(screen.getByText('Next') === oldLabel).toBe(false);
});
