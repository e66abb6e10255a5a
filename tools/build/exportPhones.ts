import { PHONES_DIRECTORY } from './outputDirectories';
import { type ExportOptions, runExpoExport } from './runExpo';

/** Compiles the iOS and Android bundles to Hermes bytecode. Needs neither platform's SDK. */
export function exportPhones(options: ExportOptions): void {
  runExpoExport(['ios', 'android'], PHONES_DIRECTORY, options);
}
