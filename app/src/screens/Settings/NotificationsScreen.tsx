import {Card, EmptyState, Screen, ToggleRow} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {permissions} from '../../services/device/permissions';
import type {ScreenProps} from '../../utils/routes';
import {useNotifications} from './useNotifications';

const KINDS = [
  {kind: 'session', label: 'Sessions', detail: 'When your partner logs one'},
  {kind: 'nudge', label: 'Nudges', detail: 'When your partner prods you'},
  {
    kind: 'sunday',
    label: 'Sunday reminder',
    detail: 'At 18:00, if you are below your goal',
  },
  {
    kind: 'place',
    label: 'Place reminder',
    detail: 'On arriving at a training place, with Pro',
  },
] as const;

export const NotificationsScreen = ({
  navigation,
}: ScreenProps<'Notifications'>) => {
  const {offline} = useConnection();
  const {permission, request, toggles, saving, toggle} = useNotifications();
  return (
    <Screen title="Notifications" offline={offline} onBack={navigation.goBack}>
      {permission !== null && permission !== 'granted' && (
        <EmptyState
          icon="bell-off-outline"
          title="Notifications are off"
          message="None of these can reach you until this phone allows them."
          action={
            permission === 'unasked'
              ? {label: 'Turn on', onPress: request}
              : {label: 'Open Settings', onPress: permissions.openSettings}
          }
        />
      )}
      <Card>
        {KINDS.map(({kind, label, detail}) => (
          <ToggleRow
            key={kind}
            label={label}
            detail={detail}
            value={!!toggles[kind]}
            disabled={kind in saving}
            onChange={on => toggle(kind, on)}
          />
        ))}
      </Card>
    </Screen>
  );
};
