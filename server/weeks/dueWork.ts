import {toIso} from '@workout-partner/domain';
import type {Context} from '../context';
import {transact} from '../db/transact';
import {lockDuo} from '../duos/lock';

// Few enough that uploads get their turn between batches.
const DUOS_AT_ONCE = 8;

/** Advances every duo that has work due. Safe to run twice, or on two nodes at once. */
export const runDueWork = async (
  context: Context,
  signal?: AbortSignal,
): Promise<void> => {
  const due = await context.database.db
    .selectFrom('duos')
    .select('id')
    .where('dueAt', '<=', toIso(context.clock.now()))
    .orderBy('dueAt')
    .execute();
  while (due.length > 0 && !signal?.aborted) {
    await Promise.all(
      due.splice(0, DUOS_AT_ONCE).map(({id}) =>
        // One duo's failure must not hold up the rest; it stays due.
        transact(context, write => lockDuo(write, id)).catch(err =>
          context.log.error({err, duoId: id}, 'due work failed'),
        ),
      ),
    );
  }
};
