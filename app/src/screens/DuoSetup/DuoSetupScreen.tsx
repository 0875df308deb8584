import {Card, IconButton, PillButton, Screen, Txt} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import type {ScreenProps} from '../../utils/routes';
import {EndedDuoCard} from './EndedDuoCard';
import {JoinCard} from './JoinCard';
import {UnsentRows} from './UnsentRows';
import {useDuoSetup} from './useDuoSetup';
import {WaitingCard} from './WaitingCard';

export const DuoSetupScreen = ({navigation}: ScreenProps<'DuoSetup'>) => {
  const {offline} = useConnection();
  const {code, ...setup} = useDuoSetup();
  return (
    <Screen
      title="Your duo"
      layout="form"
      offline={offline}
      onRefresh={setup.refresh}
      action={
        <IconButton
          icon="cog-outline"
          label="Settings"
          colour="onFill"
          onPress={() => navigation.navigate('SettingsTab')}
        />
      }>
      {code ? (
        <WaitingCard
          code={code}
          cancelling={setup.cancelling}
          onCopy={() => setup.copy(code)}
          onShare={() => setup.share(code)}
          onCancel={setup.cancel}
        />
      ) : (
        <>
          <EndedDuoCard />
          <Card title="It takes two">
            <Txt colour="muted">
              Start a duo and get a code to send to your partner.
            </Txt>
            <PillButton
              label="Create duo"
              icon="account-multiple-plus"
              busy={setup.creating}
              onPress={setup.create}
            />
          </Card>
          <JoinCard {...setup.join} />
        </>
      )}
      <UnsentRows />
    </Screen>
  );
};
