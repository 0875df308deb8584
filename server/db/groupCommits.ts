import type {Database, Db} from './database';

interface Connection {
  run(statement: string): void;
  inTransaction(): boolean;
}

interface Job {
  /** Runs the work, and gives the way to hand its result over once that is committed. */
  run(db: Db): Promise<() => void>;
  fail(error: unknown): void;
}

// Bounds how long one commit holds the event loop.
const MAX_JOBS_PER_COMMIT = 64;

/**
 * Syncing a commit costs more than the writes in it, so writes that are waiting together share one.
 * Each has its own savepoint, and none is answered before the commit is on disk.
 */
export const groupCommits = (
  db: Db,
  connection: Connection,
): Database['write'] => {
  const waiting: Job[] = [];
  let scheduled = false;

  const runAlone = async (job: Job, held: Db): Promise<() => void> => {
    connection.run('savepoint job');
    const answer = await job.run(held).catch(error => {
      if (!connection.inTransaction()) {
        // SQLite rolled everything back, as it does on a full disk.
        throw error;
      }
      connection.run('rollback to job');
      return () => job.fail(error);
    });
    connection.run('release job');
    return answer;
  };

  const commit = (jobs: Job[]) =>
    db.connection().execute(async held => {
      connection.run('begin immediate');
      try {
        const answers = [];
        for (const job of jobs) {
          answers.push(await runAlone(job, held));
        }
        connection.run('commit');
        return answers;
      } finally {
        if (connection.inTransaction()) {
          connection.run('rollback');
        }
      }
    });

  const flush = async () => {
    const jobs = waiting.splice(0, MAX_JOBS_PER_COMMIT);
    await commit(jobs).then(
      answers => answers.forEach(answer => answer()),
      error => jobs.forEach(job => job.fail(error)),
    );
    scheduled = false;
    schedule();
  };

  const schedule = () => {
    if (!scheduled && waiting.length > 0) {
      scheduled = true;
      setImmediate(flush);
    }
  };

  return work =>
    new Promise((resolve, fail) => {
      waiting.push({
        run: held => work(held).then(result => () => resolve(result)),
        fail,
      });
      schedule();
    });
};
