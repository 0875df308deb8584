import {Card, Txt} from '../../components';
import {useHome} from '../../hooks/useHome';
import {useAppSelector} from '../../hooks/useStore';
import {usePastDuosQuery} from '../../services/history.api';
import {outboxWording} from '../Home/homeWording';

/** Why the member is here: a partner can end the duo at any moment, also while a session is being logged. */
export const EndedDuoCard = () => {
  const latest = usePastDuosQuery().data?.duos[0];
  const myId = useHome().home?.me.id;
  const unsent = outboxWording(
    useAppSelector(state => state.outbox),
    false,
  );
  if (!latest) {
    return null;
  }
  const name = latest.members.find(({id}) => id !== myId)?.displayName;
  return (
    <Card title="Your duo has ended">
      <Txt colour="muted">
        Your history{name && ` with ${name}`} is kept in Settings. Pair up again
        to log sessions.
      </Txt>
      {unsent?.refused && <Txt colour="danger">{unsent.title}. See below.</Txt>}
    </Card>
  );
};
