const TIFF_START = 'Exif\0\0'.length;
const ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** Whether an EXIF block asks for the picture to be turned or mirrored. One that cannot be read does not. */
export const asksForTurn = (exif: Buffer): boolean => {
  const tiff = exif.subarray(TIFF_START);
  if (tiff.length < 8) {
    return false;
  }
  const littleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const read = (at: number, size: number): number => {
    if (at + size > tiff.length) {
      return 0;
    }
    return littleEndian ? tiff.readUIntLE(at, size) : tiff.readUIntBE(at, size);
  };
  const directory = read(4, 4);
  const end = Math.min(
    directory + 2 + read(directory, 2) * ENTRY_BYTES,
    tiff.length,
  );
  for (let entry = directory + 2; entry < end; entry += ENTRY_BYTES) {
    if (read(entry, 2) === ORIENTATION_TAG) {
      const orientation = read(entry + 8, 2);
      return orientation >= 2 && orientation <= 8;
    }
  }
  return false;
};
