import fs from 'node:fs';
import path from 'node:path';

import { withScratchDirectory } from './ScratchDirectory';
import { transcribeFiles } from './whisper';

const FAKE_WHISPER_PATH = path.join(__dirname, '../test/fakeWhisper.js');

function transcribeContents(contents, programName = FAKE_WHISPER_PATH) {
  return withScratchDirectory((scratch) => {
    const filePaths = contents.map((content) => {
      const filePath = scratch.createFilePath('wav');
      fs.writeFileSync(filePath, content);
      return filePath;
    });
    const transcripts = transcribeFiles(filePaths, 'small', scratch, programName);
    const options = JSON.parse(fs.readFileSync(path.join(scratch.path, 'options.json'), 'utf8'));
    return { transcripts, options };
  });
}

test('returns the transcripts in the order of the files', () => {
  expect(transcribeContents(['你好', '謝謝']).transcripts).toEqual(['你好', '謝謝']);
});

test('passes the model and the language', () => {
  expect(transcribeContents(['你好']).options).toMatchObject({ model: 'small', language: 'zh' });
});

test('throws if whisper skips a file', () => {
  expect(() => transcribeContents(['你好', ''])).toThrow(/did not transcribe .*1\.wav/);
});

test('throws if the program is not installed', () => {
  expect(() => transcribeContents(['你好'], 'missing-whisper')).toThrow(
    'PATH has no program named missing-whisper',
  );
});
