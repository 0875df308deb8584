import {checkPixelLimit} from './format';
import {MARKER, mustHold} from './jpegSegments';
import type {Segment} from './jpegSegments';

const BLOCK_EDGE = 8;
const COEFFICIENTS = 64;
const MAX_BLOCKS_PER_UNIT = 10;

interface Component {
  id: number;
  /** Its blocks in each minimum coded unit. */
  across: number;
  down: number;
  quantisationTable: number;
  /** For each coefficient, whether a scan has brought its last bit. */
  finished: Uint8Array;
}

export interface Frame {
  marker: number;
  precision: number;
  width: number;
  height: number;
  components: Component[];
}

/** What the segments so far have defined for the scans that follow. */
export interface Tables {
  quantisation: Set<number>;
  huffman: Set<number>;
  restartInterval: number;
}

const high = (byte: number): number => Math.floor(byte / 16);
const low = (byte: number): number => byte % 16;

export const readFrame = ({marker, payload}: Segment): Frame => {
  const count = payload[5];
  mustHold(count && count <= 4 && payload.length === 6 + 3 * count);
  const height = payload.readUInt16BE(1);
  const width = payload.readUInt16BE(3);
  mustHold(width > 0 && height > 0);
  checkPixelLimit(width, height);
  const components: Component[] = [];
  for (let at = 6; at < payload.length; at += 3) {
    const sampling = payload.readUInt8(at + 1);
    const [across, down] = [high(sampling), low(sampling)];
    mustHold(across >= 1 && across <= 4 && down >= 1 && down <= 4);
    components.push({
      id: payload.readUInt8(at),
      across,
      down,
      quantisationTable: payload.readUInt8(at + 2),
      finished: new Uint8Array(COEFFICIENTS),
    });
  }
  return {marker, precision: payload.readUInt8(0), width, height, components};
};

export const readQuantisationTables = (payload: Buffer, tables: Tables) => {
  let at = 0;
  while (at < payload.length) {
    const header = payload.readUInt8(at);
    mustHold(high(header) <= 1 && low(header) <= 3);
    tables.quantisation.add(low(header));
    at += 1 + COEFFICIENTS * (1 + high(header));
  }
  mustHold(at === payload.length);
};

export const readHuffmanTables = (payload: Buffer, tables: Tables) => {
  let at = 0;
  while (at + 16 < payload.length) {
    const header = payload.readUInt8(at);
    let symbols = 0;
    let freeCodes = 1;
    for (let length = 1; length <= 16; length++) {
      const codes = payload.readUInt8(at + length);
      symbols += codes;
      freeCodes = freeCodes * 2 - codes;
    }
    mustHold(high(header) <= 1 && low(header) <= 3);
    mustHold(symbols <= 256 && freeCodes > 0);
    tables.huffman.add(header);
    at += 17 + symbols;
  }
  mustHold(at === payload.length);
};

const countUnits = (frame: Frame, alone: Component | undefined): number => {
  const along = (pixels: number, axis: 'across' | 'down') =>
    Math.ceil(
      (pixels * (alone?.[axis] ?? 1)) /
        (BLOCK_EDGE * Math.max(...frame.components.map(each => each[axis]))),
    );
  return along(frame.width, 'across') * along(frame.height, 'down');
};

/** Checks all that can be told of a scan without decoding it, and notes what it completes. */
export const checkScan = (scan: Segment, frame: Frame, tables: Tables) => {
  const {payload} = scan;
  const count = payload[0];
  mustHold(count && payload.length === 4 + 2 * count);
  const progressive = frame.marker === MARKER.progressiveFrame;
  const [first = 0, last = COEFFICIENTS - 1, bits = 0] = progressive
    ? payload.subarray(-3)
    : [];
  mustHold(first <= last && last < COEFFICIENTS);
  mustHold(!progressive || (first === 0 ? last === 0 : count === 1));

  const unscanned = [...frame.components];
  let component: Component | undefined;
  let blocks = 0;
  for (let at = 1; at < 1 + 2 * count; at += 2) {
    const index = unscanned.findIndex(({id}) => id === payload[at]);
    [component] = unscanned.splice(index, 1);
    mustHold(index !== -1 && component);
    const huffman = payload.readUInt8(at + 1);
    const needsDcTable = first === 0 && high(bits) === 0;
    mustHold(tables.quantisation.has(component.quantisationTable));
    mustHold(!needsDcTable || tables.huffman.has(high(huffman)));
    mustHold(last === 0 || tables.huffman.has(0x10 + low(huffman)));
    mustHold(!component.finished.subarray(first, last + 1).includes(1));
    component.finished.fill(low(bits) === 0 ? 1 : 0, first, last + 1);
    blocks += count === 1 ? 1 : component.across * component.down;
  }
  mustHold(blocks <= MAX_BLOCKS_PER_UNIT);

  const units = countUnits(frame, count === 1 ? component : undefined);
  const intervals = Math.ceil(units / (tables.restartInterval || units));
  mustHold(scan.restarts >= intervals - 1);
  const dataBits = (scan.end - scan.start - 4 - payload.length) * 8;
  mustHold(first > 0 || dataBits >= units * blocks * (progressive ? 1 : 2));
};

export const isComplete = (frame: Frame): boolean =>
  frame.components.every(({finished}) => !finished.includes(0));
