import {brokenPhoto} from './format';

export const MARKER = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  firstRestart: 0xd0,
  end: 0xd9,
  scan: 0xda,
  quantisationTables: 0xdb,
  restartInterval: 0xdd,
  jfif: 0xe0,
  exif: 0xe1,
  colourProfile: 0xe2,
  adobe: 0xee,
} as const;

// Far above what any camera writes; it bounds the work that one file can ask for.
const MAX_SEGMENTS = 1024;

export interface Segment {
  marker: number;
  /** Where it lies in the file, with its marker and, for a scan, its compressed data. */
  start: number;
  end: number;
  payload: Buffer;
  /** The restart markers within a scan's compressed data. */
  restarts: number;
}

export function mustHold(condition: unknown): asserts condition {
  if (!condition) {
    throw brokenPhoto('JPEG');
  }
}

/** Extends a scan to the first marker that is neither an escaped 0xff nor the next restart. */
const passCompressedData = (bytes: Buffer, scan: Segment): void => {
  let at = scan.end;
  for (;;) {
    at = bytes.indexOf(0xff, at);
    mustHold(at !== -1);
    const marker = at;
    do {
      at++;
    } while (bytes[at] === 0xff);
    if (bytes[at] === MARKER.firstRestart + (scan.restarts % 8)) {
      scan.restarts++;
    } else if (bytes[at] !== 0) {
      scan.end = marker;
      return;
    }
  }
};

/** The segments between the start and end markers (ITU-T T.81, annex B). Whatever trails is ignored. */
export const readSegments = (bytes: Buffer): Segment[] => {
  const segments: Segment[] = [];
  let at = 2;
  for (;;) {
    mustHold(bytes[at] === 0xff && segments.length < MAX_SEGMENTS);
    while (bytes[at + 1] === 0xff) {
      at++;
    }
    const marker = bytes[at + 1] ?? 0;
    if (marker === MARKER.end) {
      return segments;
    }
    const hasLength =
      marker >= MARKER.baselineFrame &&
      (marker < MARKER.firstRestart || marker >= MARKER.scan);
    mustHold(hasLength && at + 4 <= bytes.length);
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    mustHold(end >= at + 4 && end <= bytes.length);
    const payload = bytes.subarray(at + 4, end);
    const segment = {marker, start: at, end, payload, restarts: 0};
    if (marker === MARKER.scan) {
      passCompressedData(bytes, segment);
    }
    segments.push(segment);
    at = segment.end;
  }
};
