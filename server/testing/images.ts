import sharp from 'sharp';

interface Size {
  width?: number;
  height?: number;
}

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Top left, top right, bottom left, bottom right. */
export const QUADRANT_COLOURS = [
  [200, 50, 50],
  [50, 170, 70],
  [50, 70, 200],
  [220, 200, 60],
];

/** Text that these images carry in their metadata, and that no stored photo may hold. */
export const SECRET = 'SECRET-HOME-ADDRESS';

const draw = (
  width: number,
  height: number,
  colourAt: (x: number, y: number, channel: number) => number,
) => {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        pixels[at++] = colourAt(x, y, channel);
      }
    }
  }
  return sharp(pixels, {raw: {width, height, channels: 3}});
};

/** Four flat colours, as a sharp pipeline: finish it with `.jpeg().toBuffer()` or the like. */
export const quadrants = ({width = 96, height = 64}: Size = {}) =>
  draw(2, 2, (x, y, channel) => QUADRANT_COLOURS[y * 2 + x]![channel]!).resize(
    width,
    height,
    {kernel: 'nearest', fit: 'fill'},
  );

/** The sRGB colour at the centre of each quadrant, as the file stores them: EXIF orientation is not applied. */
export const quadrantColoursOf = async (image: Buffer) => {
  const {data, info} = await sharp(image)
    .raw()
    .toBuffer({resolveWithObject: true});
  return [0.25, 0.75].flatMap(down =>
    [0.25, 0.75].map(across => {
      const row = Math.floor(down * info.height);
      const column = Math.floor(across * info.width);
      const at = (row * info.width + column) * info.channels;
      return [...data.subarray(at, at + 3)];
    }),
  );
};

/** The largest difference in any channel between a picture's quadrants and QUADRANT_COLOURS. */
export const colourError = async (image: Buffer) => {
  const expected = QUADRANT_COLOURS.flat();
  const found = (await quadrantColoursOf(image)).flat();
  return Math.max(...found.map((value, at) => Math.abs(value - expected[at]!)));
};

/** A small upright JPEG with no metadata: the cheapest valid upload. */
export const plainJpeg = (size?: Size) => quadrants(size).jpeg().toBuffer();

// Which upright quadrant each stored quadrant holds, from the EXIF standard's table.
const STORED_QUADRANTS: Record<number, number[]> = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** Stored turned or mirrored, so that it shows `quadrants(size)` once its orientation is applied. */
export const orientedJpeg = (
  orientation: number,
  {width = 96, height = 64}: Size = {},
) =>
  draw(
    2,
    2,
    (x, y, channel) =>
      QUADRANT_COLOURS[STORED_QUADRANTS[orientation]![y * 2 + x]!]![channel]!,
  )
    .resize({
      ...(orientation > 4 ? {width: height, height: width} : {width, height}),
      kernel: 'nearest',
      fit: 'fill',
    })
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();

export const jpegSegment = (marker: number, payload: string | Buffer) => {
  const bytes = Buffer.from(payload as string, 'latin1');
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(bytes.length + 2, 2);
  return Buffer.concat([header, bytes]);
};

export const insertAt = (jpeg: Buffer, at: number, ...parts: Buffer[]) =>
  Buffer.concat([jpeg.subarray(0, at), ...parts, jpeg.subarray(at)]);

/** Adds a GPS position and SECRET, in EXIF and XMP, to a sharp pipeline. */
export const withLocation = (image: ReturnType<typeof sharp>) =>
  image
    .withExif({
      IFD0: {ImageDescription: SECRET},
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '48/1 51/1 30/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '2/1 17/1 40/1',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`);

/** Upright, with GPS, XMP, IPTC, a comment and trailing data. */
export const locatedJpeg = async (size?: Size) =>
  Buffer.concat([
    insertAt(
      await withLocation(quadrants(size)).jpeg().toBuffer(),
      2,
      jpegSegment(0xed, `Photoshop 3.0\0${SECRET}`),
      jpegSegment(0xfe, SECRET),
    ),
    Buffer.from(SECRET),
  ]);

/** Shapes, edges and grain that compress as a real photo does: about 300 KB at the default size. */
export const detailedJpeg = ({
  width = 1200,
  height = 1600,
  seed = 1,
}: Size & {seed?: number} = {}) => {
  let state = (seed * 7919 + 1) % 2147483647;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const waves = (length: number) =>
    [0, 1, 2].map(() => {
      const [phase, period] = [random() * 6, 40 + random() * 160];
      return Float32Array.from(
        {length},
        (_, at) =>
          40 * Math.sin(phase + at / period) +
          (Math.sin(at / 9 + Math.sin(at / period) * 9) > 0 ? 9 : -9),
      );
    });
  const [across, down] = [waves(width), waves(height)];
  let grain = 0;
  return draw(width, height, (x, y, channel) => {
    if (channel === 0) {
      grain = grain * 0.5 + (random() - 0.5) * 15;
    }
    return 128 + across[channel]![x]! + down[channel]![y]! + grain;
  })
    .jpeg({quality: 80})
    .toBuffer();
};

const markerAt = (jpeg: Buffer, marker: number) =>
  jpeg.indexOf(Buffer.from([0xff, marker]));

/** The same JPEG with another size in its header. */
export const claimingSize = (jpeg: Buffer, width: number, height: number) => {
  const copy = Buffer.from(jpeg);
  copy.writeUInt16BE(height, markerAt(jpeg, 0xc0) + 5);
  copy.writeUInt16BE(width, markerAt(jpeg, 0xc0) + 7);
  return copy;
};

/**
 * Laid out as an iPhone's JPEGs are: JFIF, big-endian EXIF with orientation 1, a Photoshop block,
 * Display P3 and restart markers. sharp writes no restarts, so each row of blocks is encoded alone.
 */
export const iphoneLikeJpeg = async () => {
  const [width, height, rowHeight] = [96, 192, 16];
  const picture = await quadrants({width, height}).png().toBuffer();
  const rows = await Promise.all(
    Array.from({length: height / rowHeight}, (_, row) =>
      sharp(picture)
        .extract({left: 0, top: row * rowHeight, width, height: rowHeight})
        .withIccProfile('p3')
        .jpeg({optimiseCoding: false})
        .toBuffer(),
    ),
  );
  const scanAt = rows[0]!.lastIndexOf(Buffer.from([0xff, 0xda]));
  const dataAt = scanAt + 14;
  const hex = (digits: string) => Buffer.from(digits, 'hex');
  const orientationOne = '4d4d002a00000008000101120003000000010001000000000000';
  return Buffer.concat([
    hex('ffd8'),
    jpegSegment(0xe0, 'JFIF\0\x01\x01\0\0\x48\0\x48\0\0'),
    jpegSegment(
      0xe1,
      `Exif\0\0${hex(orientationOne).toString('latin1')}${SECRET}`,
    ),
    jpegSegment(0xed, 'Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\0'),
    claimingSize(rows[0]!, width, height).subarray(2, scanAt),
    jpegSegment(0xdd, Buffer.from([0, width / 16])),
    rows[0]!.subarray(scanAt, dataAt),
    ...rows.flatMap((row, index) => [
      row.subarray(dataAt, -2),
      Buffer.from([
        0xff,
        index === rows.length - 1 ? 0xd9 : 0xd0 + (index % 8),
      ]),
    ]),
  ]);
};
