import {Card, FacingRow, Txt} from '../../components';
import {plural} from '../../utils/plural';
import {outcomeWording, streakWording, verdictWording} from './summaryWording';
import type {Result, Week} from './summaryWording';

interface ResultsCardProps {
  week: Week;
  /** When the week settles, in words. */
  settles: string;
}

const days = ({done, goal}: Result) => `${done} of ${plural(goal, 'day')}`;

export const ResultsCard = ({week, settles}: ResultsCardProps) => {
  const {mine, theirs, settled} = week;
  const verdict = ({met}: Result) => ({
    title: met || settled ? 'Result' : 'Not yet final',
    value: verdictWording(met),
  });
  return (
    <Card>
      <Txt role="heading" variant="title" centred>
        {outcomeWording(week)}
      </Txt>
      <FacingRow
        mine={{title: 'You', value: days(mine)}}
        theirs={{title: theirs.displayName, value: days(theirs)}}
      />
      <FacingRow mine={verdict(mine)} theirs={verdict(theirs)} />
      <Txt
        variant="heading"
        colour={week.streakWeeks > 0 ? 'success' : 'text'}
        centred>
        {streakWording(week)}
      </Txt>
      {!settled && !(mine.met && theirs.met) && (
        <Txt variant="caption" colour="muted" centred>
          Until {settles}, a word of honour or a session still on its way can
          change this.
        </Txt>
      )}
    </Card>
  );
};
