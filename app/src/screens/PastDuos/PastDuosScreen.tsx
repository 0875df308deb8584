import {
  Card,
  EmptyState,
  ErrorState,
  LinkRow,
  Screen,
  Skeleton,
} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {useHome} from '../../hooks/useHome';
import {errorMessage} from '../../services/errors';
import {usePastDuosQuery} from '../../services/history.api';
import type {ScreenProps} from '../../utils/routes';
import {sizes} from '../../utils/sizes';
import {partnerName} from '../Feed/scene';
import {spanWording} from './pastDuoWording';

export const PastDuosScreen = ({navigation}: ScreenProps<'PastDuos'>) => {
  const {data, error, refetch} = usePastDuosQuery();
  const {offline} = useConnection();
  const myId = useHome().home?.me.id;

  const content = () => {
    if (!data) {
      return error ? (
        <ErrorState message={errorMessage(error)} onRetry={refetch} />
      ) : (
        <Card>
          <Skeleton blocks={[sizes.control, sizes.control]} />
        </Card>
      );
    }
    if (data.duos.length === 0) {
      return (
        <EmptyState
          icon="history"
          title="No past duos"
          message="When a duo ends, its sessions and messages stay here."
        />
      );
    }
    return (
      <Card>
        {data.duos.map(duo => (
          <LinkRow
            key={duo.id}
            icon="account-multiple-outline"
            title={partnerName(duo.members.find(({id}) => id !== myId))}
            detail={spanWording(duo)}
            onPress={() => navigation.navigate('PastFeed', {duo})}
          />
        ))}
      </Card>
    );
  };

  return (
    <Screen
      title="Past duos"
      onBack={navigation.goBack}
      offline={offline && !!data}
      onRefresh={refetch}>
      {content()}
    </Screen>
  );
};
