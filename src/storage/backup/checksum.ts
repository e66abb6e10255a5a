import type { LongTask } from '../../core/scheduling/LongTask';
import type { ComputeSha256 } from '../../services/sha256';

interface ChecksummedJson {
  /** Equal to the result of `JSON.stringify`. */
  readonly json: string;
  /** The size of `json` in UTF-8. */
  readonly byteCount: number;
  /** The SHA-256 digest of `json` in UTF-8, in lower-case hexadecimal. */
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

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Serialises `fields` in time slices, and computes their checksum. */
export async function stringifyWithChecksum(
  fields: Readonly<Record<string, unknown>>,
  computeSha256: ComputeSha256,
  task: LongTask,
): Promise<ChecksummedJson> {
  const fragments = await task.map(listFragmentWriters(fields), (writeFragment) => writeFragment());
  const json = fragments.join('');
  await task.yieldIfDue(1);
  const bytes = new TextEncoder().encode(json);
  await task.yieldIfDue(1);
  return { json, byteCount: bytes.length, checksum: formatHex(await computeSha256(bytes)) };
}
