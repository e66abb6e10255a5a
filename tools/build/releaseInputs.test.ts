import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { assertEasBuildInputs, assertHttpsApiUrl, assertRecognitionModels } from './releaseInputs';

describe('assertHttpsApiUrl', () => {
  test('accepts an https URL', () => {
    expect(() => assertHttpsApiUrl('https://api.example.com')).not.toThrow();
  });

  test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'rejects %p',
    (apiUrl) => {
      expect(() => assertHttpsApiUrl(apiUrl)).toThrow('must be an https URL');
    },
  );
});

describe('assertRecognitionModels', () => {
  let directory;
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'recognition-'));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));

  test('accepts a model that has content', () => {
    fs.writeFileSync(path.join(directory, 'model.bin'), 'model');
    expect(() => assertRecognitionModels(directory)).not.toThrow();
  });

  test('rejects an empty model', () => {
    fs.writeFileSync(path.join(directory, 'model.bin'), '');
    expect(() => assertRecognitionModels(directory)).toThrow('is empty');
  });

  test('rejects a directory that has only other files', () => {
    fs.writeFileSync(path.join(directory, '.input-hash'), 'hash');
    expect(() => assertRecognitionModels(directory)).toThrow('no recognition model');
  });

  test('rejects a missing directory', () => {
    const missingDirectory = path.join(directory, 'missing');
    expect(() => assertRecognitionModels(missingDirectory)).toThrow('no recognition model');
  });
});

describe('assertEasBuildInputs without EXPO_PUBLIC_API_URL', () => {
  afterEach(() => jest.restoreAllMocks());

  test('accepts the development profile', () => {
    jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE: 'development' });
    expect(assertEasBuildInputs).not.toThrow();
  });

  test.each(['preview', 'production'])('rejects the %s profile', (profile) => {
    jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE: profile });
    expect(assertEasBuildInputs).toThrow('EXPO_PUBLIC_API_URL');
  });
});
