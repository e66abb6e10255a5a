// The app loads this module with import(), which keeps the CSV parser and the encoding tables out
// of the first bundle.

export { createCandidates } from './createCandidates';
export { decodeFile } from './decodeFile';
export { exportCsv } from './exportCsv';
export { parseImport } from './parseImport';
