import {Card, EmptyState, PillButton, Screen, Txt} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {useHome} from '../../hooks/useHome';
import {openAddress} from '../../utils/openAddress';
import type {ScreenProps} from '../../utils/routes';
import {useSubscriptions} from './useSubscriptions';

const APPLE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';

export const SubscriptionScreen = ({
  navigation,
}: ScreenProps<'Subscription'>) => {
  const {offline} = useConnection();
  const {partner, refresh} = useHome();
  const {subscriptions, paying, partnerPaying} = useSubscriptions();
  return (
    <Screen
      title="Subscription"
      offline={offline}
      onBack={navigation.goBack}
      onRefresh={refresh}>
      {paying || partnerPaying ? (
        <EmptyState
          icon="crown"
          title={partner ? 'Your duo has Pro' : 'You have Pro'}
          message={
            paying && partnerPaying
              ? 'You both pay, but one subscription is enough. One of you can cancel.'
              : 'One subscription unlocks both members, and follows its payer into a new duo.'
          }
        />
      ) : (
        <EmptyState
          icon="crown-outline"
          title="You are on the free tier"
          message="One purchase unlocks Pro for both of you."
          action={{
            label: 'Unlock with Pro',
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      )}
      {subscriptions.map(({mine, running, plan, state}, index) => (
        <Card key={index} title={plan}>
          <Txt variant="strong" colour={running ? 'text' : 'muted'}>
            Paid for by {mine ? 'you' : partner?.displayName}
          </Txt>
          <Txt colour="muted">{state}</Txt>
          {mine && (
            <PillButton
              label="Manage in Apple account"
              kind="secondary"
              onPress={() => openAddress(APPLE_SUBSCRIPTIONS)}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
};
