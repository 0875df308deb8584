import {
  addWeeks,
  dayAt,
  forfeitAtStake,
  forfeitStartWeek,
} from '@workout-partner/domain';
import type {
  Forfeit,
  Forfeits,
  ForfeitStatus,
  Instant,
  Member,
} from '@workout-partner/domain';
import type {Db} from '../db/database';
import type {ForfeitRow} from '../db/tables';
import type {ActiveDuo} from '../duos/duos';

export const forfeitsWith = (
  db: Db,
  duoId: string,
  ...statuses: ForfeitStatus[]
): Promise<ForfeitRow[]> =>
  db
    .selectFrom('forfeits')
    .selectAll()
    .where('duoId', '=', duoId)
    .where('status', 'in', statuses)
    .execute();

export const readForfeits = async (
  db: Db,
  duo: ActiveDuo,
  members: Member[],
  now: Instant,
): Promise<Forfeits> => {
  const rows = await forfeitsWith(db, duo.id, 'agreed', 'proposed');
  const agreed = rows.filter(row => row.status === 'agreed');
  const startWeek = forfeitStartWeek(
    dayAt(now, duo.timezone),
    agreed.length === 0,
    members,
  );
  const view = (row: ForfeitRow | null | undefined): Forfeit | null =>
    row ? {...row, effectiveWeek: row.effectiveWeek ?? startWeek} : null;
  return {
    current: view(forfeitAtStake(agreed, duo.openWeek)),
    next: view(
      agreed.find(row => row.effectiveWeek === addWeeks(duo.openWeek, 1)),
    ),
    proposal: view(rows.find(row => row.status === 'proposed')),
  };
};
