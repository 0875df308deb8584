import pLimit from 'p-limit';

/** Notes bytes that have arrived, and resolves when there is room for more. */
export type Hold = (bytes: number) => Promise<void> | undefined;

interface Allowance {
  /** An upload up to this size never waits. */
  smallBytes: number;
  /** While uploads hold no more than this between them, none waits. */
  sharedBytes: number;
  /** Past both, this many go on and the rest wait. */
  atOnce: number;
}

/** Bounds uploads by the bytes that they hold and not by their number, so that a stalled one holds up no other. */
export const uploadMemory = ({smallBytes, sharedBytes, atOnce}: Allowance) => {
  const uploads = new Set<{bytes: number}>();
  const inTurn = pLimit(atOnce);
  const heldBytes = () => [...uploads].reduce((sum, {bytes}) => sum + bytes, 0);

  return async <Result>(
    work: (hold: Hold) => Promise<Result>,
  ): Promise<Result> => {
    const upload = {bytes: 0};
    let turn: Promise<void> | undefined;
    let finish!: () => void;
    const finished = new Promise<void>(resolve => (finish = resolve));
    const takeTurn = () =>
      new Promise<void>(begin => {
        inTurn(() => {
          begin();
          return finished;
        });
      });

    uploads.add(upload);
    try {
      return await work(bytes => {
        upload.bytes += bytes;
        if (!turn && upload.bytes > smallBytes && heldBytes() > sharedBytes) {
          turn = takeTurn();
        }
        return turn;
      });
    } finally {
      uploads.delete(upload);
      finish();
    }
  };
};
