import {Backdrop, Screen} from '../../components';
import {navigateWhenReady} from '../../services/navigation';
import {timeWording, weekWording} from '../../utils/dateWording';
import {Notices} from './Notices';
import {PartnerPhotoCard} from './PartnerPhotoCard';
import {StakesCard} from './StakesCard';
import {useHomeScreen} from './useHomeScreen';
import {WeekCard} from './WeekCard';

export const HomeScreen = () => {
  const view = useHomeScreen();
  if (!view) {
    return <Backdrop />;
  }
  const {duo, partner, partnerPhoto} = view;
  return (
    <Screen
      title={weekWording(view.week.isoWeek)}
      offline={view.offline}
      onRefresh={view.refresh}>
      <WeekCard
        me={view.me}
        partner={partner}
        today={view.today}
        daysLeft={view.daysLeft}
        streakWeeks={duo.streakWeeks}
        onLog={() => navigateWhenReady('LogSession')}>
        <Notices view={view} />
      </WeekCard>
      {partnerPhoto && (
        <PartnerPhotoCard
          partner={partner}
          session={partnerPhoto}
          when={timeWording(partnerPhoto.loggedAt, view.now, duo.timezone)}
          onOpen={() => navigateWhenReady('Feed', {sessionId: partnerPhoto.id})}
        />
      )}
      <StakesCard view={view} />
    </Screen>
  );
};
