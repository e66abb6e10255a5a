import { parseDataModule, readPackageFile } from './packageFiles';

type OpenCcTableName = 'STCharacters' | 'STPhrases' | 'TSCharacters' | 'TWPhrases' | 'TWVariants';

export function readOpenCcTable(name: OpenCcTableName): Map<string, string> {
  const rows = parseDataModule(
    readPackageFile('opencc-js', `dist/esm-lib/dict/${name}.js`),
  ) as string;
  return new Map(rows.split('|').map((row) => row.split(' ') as [string, string]));
}

export function replaceCharacters(text: string, replacements: ReadonlyMap<string, string>): string {
  let result = '';
  for (const character of text) result += replacements.get(character) ?? character;
  return result;
}
