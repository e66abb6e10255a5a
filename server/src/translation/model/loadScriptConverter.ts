import { openTableFile } from '../../../../src/core/dictionary/format/tableFile';
import { Lexicon } from '../../../../src/core/dictionary/Lexicon';
import { ScriptConverter } from '../../../../src/core/dictionary/ScriptConverter';
import { readGeneratedFile } from '../../generatedFiles';

/** Opens the app's converter from Simplified characters to Taiwan's forms. */
export function loadScriptConverter(): ScriptConverter {
  const tables = openTableFile('readings', readGeneratedFile('dictionary', 'readings.bin'));
  return new ScriptConverter(new Lexicon(tables.words), tables.characterForms, tables.wordForms);
}
