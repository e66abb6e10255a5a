import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

/** A binary file: a signature, the byte length of each section, and then the sections. */
interface SectionFormat {
  /** Names the file in an error message. */
  readonly description: string;
  readonly signature: number;
  readonly sectionCount: number;
}

const FIELD_BYTES = Uint32Array.BYTES_PER_ELEMENT;

export function packSections(signature: number, sections: readonly ArrayBufferView[]): Uint8Array {
  const header = Uint32Array.of(signature, ...sections.map(({ byteLength }) => byteLength));
  const parts = [header, ...sections];
  const bytes = new Uint8Array(sumBy(parts, ({ byteLength }) => byteLength));
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of parts) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += byteLength;
  }
  return bytes;
}

/**
 * Returns a view of each section. Throws if `bytes` is truncated or is another kind of file, such
 * as a server's error page.
 */
export function openSections(bytes: Uint8Array, format: SectionFormat): Uint8Array[] {
  // A typed array view needs an aligned offset, which a copy always has.
  const { buffer, byteOffset } =
    bytes.byteOffset % FIELD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const fieldCount = 1 + format.sectionCount;
  const headerBytes = fieldCount * FIELD_BYTES;
  const [signature, ...byteLengths] =
    bytes.length < headerBytes ? [] : new Uint32Array(buffer, byteOffset, fieldCount);
  if (signature !== format.signature || bytes.length !== headerBytes + sum(byteLengths)) {
    throw new Error(`${format.description} (${bytes.length} bytes) is invalid or truncated`);
  }

  return byteLengths.map((byteLength, index) => {
    const offset = byteOffset + headerBytes + sum(byteLengths.slice(0, index));
    return new Uint8Array(buffer, offset, byteLength);
  });
}
