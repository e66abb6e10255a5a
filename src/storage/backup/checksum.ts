import CRC32 from 'crc-32';

import type { LongTask } from '../../core/scheduling/LongTask';

interface ChecksummedJson {
  /** Their concatenation equals the result of `JSON.stringify`. */
  readonly fragments: readonly string[];
  /** The size of the JSON in UTF-8. */
  readonly byteCount: number;
  /** The CRC-32 of the JSON in UTF-8, as eight hexadecimal digits. */
  readonly checksum: string;
}

type FragmentWriter = () => string;

/** Returns one writer for each array element of `fields`, and for the text between the arrays. */
function listFragmentWriters(fields: Readonly<Record<string, unknown>>): FragmentWriter[] {
  const getSeparator = (index: number) => (index === 0 ? '' : ',');
  const fieldWriters = Object.entries(fields).flatMap(([name, value], fieldIndex) => {
    const prefix = `${getSeparator(fieldIndex)}${JSON.stringify(name)}:`;
    if (!Array.isArray(value)) return [() => prefix + JSON.stringify(value)];
    const elementWriters = value.map(
      (element, index) => () => getSeparator(index) + JSON.stringify(element),
    );
    return [() => `${prefix}[`, ...elementWriters, () => ']'];
  });
  return [() => '{', ...fieldWriters, () => '}'];
}

/** Serialises `fields` and computes their checksum, in time slices. */
export async function stringifyWithChecksum(
  fields: Readonly<Record<string, unknown>>,
  task: LongTask,
): Promise<ChecksummedJson> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let crc = 0;
  const fragments = await task.map(listFragmentWriters(fields), (writeFragment) => {
    const fragment = writeFragment();
    const bytes = encoder.encode(fragment);
    byteCount += bytes.length;
    crc = CRC32.buf(bytes, crc);
    return fragment;
  });
  const unsignedCrc = crc >>> 0;
  return { fragments, byteCount, checksum: unsignedCrc.toString(16).padStart(8, '0') };
}
