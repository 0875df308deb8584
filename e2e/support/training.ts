import type {Forfeits} from '@workout-partner/domain';
import type {Account} from './account';
import type {Server} from './server';

export const agreeForfeit = async (
  proposer: Account,
  accepter: Account,
  text: string,
) => {
  const {proposal} = await proposer.call<Forfeits>('POST', '/forfeits', {text});
  await accepter.call('POST', `/forfeits/${proposal?.id}/accept`);
};

/** Moves the server through the given days, logging a photo at noon for whoever trains on each. */
export const trainOn = async (
  server: Server,
  days: Record<string, Account[]>,
) => {
  for (const [day, members] of Object.entries(days)) {
    await server.call('POST', '/local/clock', {now: `${day}T12:00:00Z`});
    await Promise.all(members.map(member => member.logPhoto()));
  }
};
