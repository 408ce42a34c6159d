import {Inflate} from 'pako';

const SIGNATURE_BYTE_COUNT = 8;
/** Length and type before a chunk's data. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHECKSUM_BYTE_COUNT = 4;

export interface PngChunk {
  type: string;
  data: Uint8Array;
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(
    offset,
  );
}

export function readChunks(bytes: Uint8Array): PngChunk[] {
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const start = offset + CHUNK_HEADER_BYTE_COUNT;
    const end = start + readUint32(bytes, offset);
    const type = String.fromCharCode(...bytes.subarray(start - 4, start));
    if (type === 'IEND' || !/^[a-z]{4}$/i.test(type)) {
      break;
    }
    chunks.push({type, data: bytes.subarray(start, end)});
    offset = end + CHECKSUM_BYTE_COUNT;
  }
  return chunks;
}

/** Throws unless the IDAT chunks inflate to exactly `byteCount` bytes, and stops at the first excess block. */
export function inflateImageData(
  chunks: PngChunk[],
  byteCount: number,
): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflater = new Inflate();
  inflater.onData = block => {
    if (outputLength + block.length > byteCount) {
      throw new Error(`PNG image data exceeds ${byteCount} bytes`);
    }
    output.set(block, outputLength);
    outputLength += block.length;
  };
  chunks
    .filter(({type}) => type === 'IDAT')
    .forEach(({data}) => inflater.push(data));
  if (inflater.err || outputLength < byteCount) {
    throw new Error(
      `PNG image data is corrupt after ${outputLength} of ${byteCount} bytes`,
    );
  }
  return output;
}
