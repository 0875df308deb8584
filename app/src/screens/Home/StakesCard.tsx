import {Card, LinkRow} from '../../components';
import {navigateWhenReady} from '../../services/navigation';
import {weekWording} from '../../utils/dateWording';
import {forfeitWording} from './homeWording';
import type {HomeView} from './useHomeScreen';

interface StakesCardProps {
  view: HomeView;
}

export const StakesCard = ({
  view: {duo, forfeits, partner, pro, lastClosedWeek},
}: StakesCardProps) => (
  <Card>
    <LinkRow
      icon="scale-balance"
      {...forfeitWording(forfeits, partner)}
      onPress={() => navigateWhenReady('ForfeitSetup')}
    />
    <LinkRow
      icon="gift-outline"
      title="Shared reward"
      detail={
        pro
          ? (duo.rewardText ?? 'Choose something to earn together')
          : 'Unlock with Pro'
      }
      locked={!pro}
      onPress={() => navigateWhenReady(pro ? 'Reward' : 'Paywall')}
    />
    {lastClosedWeek && (
      <LinkRow
        icon="calendar-check-outline"
        title="Week summary"
        detail={weekWording(lastClosedWeek)}
        onPress={() =>
          navigateWhenReady('WeekSummary', {isoWeek: lastClosedWeek})
        }
      />
    )}
  </Card>
);
