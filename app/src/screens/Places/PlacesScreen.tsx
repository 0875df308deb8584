import {PLACES} from '@workout-partner/domain';
import {
  Card,
  ConfirmModal,
  ErrorState,
  PillButton,
  Screen,
  Skeleton,
  Txt,
} from '../../components';
import type {ScreenProps} from '../../utils/routes';
import {sizes} from '../../utils/sizes';
import {PlaceRow} from './PlaceRow';
import {usePlaces} from './usePlaces';
import {useReminderObstacle} from './useReminderObstacle';

export const PlacesScreen = ({navigation}: ScreenProps<'Places'>) => {
  const {places, error, offline, refresh, askToDelete, deleteQuestion} =
    usePlaces();
  const {obstacle, working, editable, remedy} = useReminderObstacle();
  const step = obstacle?.step;
  const full = !!places && places.length >= PLACES.max;
  return (
    <Screen
      title="Places"
      offline={offline}
      onBack={navigation.goBack}
      onRefresh={refresh}>
      {obstacle && (
        <Card title={obstacle.title}>
          <Txt colour="muted">{obstacle.message}</Txt>
          {step && (
            <PillButton
              label={step.label}
              onPress={() => remedy(step.remedy)}
            />
          )}
        </Card>
      )}
      {!places && error ? (
        <ErrorState message={error} onRetry={refresh} />
      ) : (
        <Card title="Where you train">
          <Txt variant="caption" colour="muted">
            Come within {PLACES.radiusM} m on a day with no session, and you get
            one reminder. Your partner never sees your places.
          </Txt>
          {!places && <Skeleton blocks={[sizes.touch, sizes.touch]} />}
          {places?.map(place => (
            <PlaceRow
              key={place.id}
              place={place}
              on={working}
              onEdit={
                editable
                  ? () => navigation.navigate('PlaceEditor', {place})
                  : undefined
              }
              onDelete={() => askToDelete(place)}
            />
          ))}
          {full ? (
            <Txt variant="caption" colour="muted">
              You can keep {PLACES.max} places. Delete one to add another.
            </Txt>
          ) : (
            <PillButton
              label="Add place"
              icon="plus"
              kind={working ? 'primary' : 'secondary'}
              disabled={!editable || !places}
              onPress={() => navigation.navigate('PlaceEditor')}
            />
          )}
        </Card>
      )}
      <ConfirmModal {...deleteQuestion} />
    </Screen>
  );
};
