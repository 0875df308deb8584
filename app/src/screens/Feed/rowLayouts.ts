import type {FeedRow} from '../../services/feed/feedRows';

const guessHeight = (row: FeedRow): number => {
  if (row.type === 'message') {
    return 80;
  }
  return row.photoKey ? 600 : 220;
};

export type RowLayouts = ReturnType<typeof createRowLayouts>;

/**
 * Where each row lies, from the heights measured so far. The list's own estimates leave gaps between rows
 * after a long jump, and when it finds itself in one it mounts every row from the first.
 */
export const createRowLayouts = () => {
  const heights = new Map<string, number>();
  const heightOf = (row: FeedRow) => heights.get(row.id) ?? guessHeight(row);
  let known: {rows: ArrayLike<FeedRow>; edges: number[]} | null = null;

  const edgesOf = (rows: ArrayLike<FeedRow>): number[] => {
    if (known?.rows !== rows) {
      let edge = 0;
      known = {
        rows,
        edges: [0, ...Array.from(rows, row => (edge += heightOf(row)))],
      };
    }
    return known.edges;
  };

  return {
    measured(id: string, height: number) {
      // A hidden screen measures its rows as nothing.
      if (height > 0 && height !== heights.get(id)) {
        heights.set(id, height);
        known = null;
      }
    },

    layoutOf(rows: ArrayLike<FeedRow>, index: number, top: number) {
      const edges = edgesOf(rows);
      const [start = 0, end = start] = edges.slice(index, index + 2);
      return {index, offset: top + start, length: end - start};
    },
  };
};
