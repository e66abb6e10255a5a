// The app loads this module with import(), which keeps the CSV parser and the encoding tables out
// of the first bundle.

export { createCandidate } from './createCandidate';
export { decodeFile, previewEncodings } from './decodeFile';
export { exportCsv } from './exportCsv';
export { ListReader } from './ListReader';
export { openList } from './openList';
export { parseImport } from './parseImport';
export { readLeftOutLine } from './readLeftOutLine';
