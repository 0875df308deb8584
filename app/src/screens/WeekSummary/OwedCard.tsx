import {Card, PillButton, Txt} from '../../components';
import type {Week} from './summaryWording';

interface OwedCardProps {
  week: Week;
  marking: boolean;
  /** Absent in a former duo, whose history is read-only. */
  onMarkDone?: () => void;
}

export const OwedCard = ({week, marking, onMarkDone}: OwedCardProps) => {
  const {forfeit, mine, theirs} = week;
  if (!forfeit) {
    return (
      <Card title="Forfeit">
        <Txt colour="muted">No forfeit set for this week.</Txt>
      </Card>
    );
  }
  const name = theirs.displayName;
  const debts = [
    {...mine, owes: 'You owe the forfeit', did: 'You did the forfeit'},
    {
      ...theirs,
      owes: `${name} owes the forfeit`,
      did: `${name} did the forfeit`,
    },
  ].filter(result => result.forfeitId !== null);
  return (
    <Card title="Forfeit">
      <Txt>{forfeit.text}</Txt>
      {debts.length === 0 && (
        <Txt variant="strong" colour="success">
          Nobody owes it
        </Txt>
      )}
      {debts.map(({userId, forfeitDone, owes, did}) => (
        <Txt
          key={userId}
          variant="strong"
          colour={forfeitDone ? 'success' : 'danger'}>
          {forfeitDone ? did : owes}
        </Txt>
      ))}
      {onMarkDone && theirs.forfeitId !== null && !theirs.forfeitDone && (
        <PillButton
          label="Mark forfeit done"
          icon="check"
          busy={marking}
          onPress={onMarkDone}
        />
      )}
    </Card>
  );
};
