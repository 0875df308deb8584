import {EmptyState, PillButton} from '../../components';
import type {PermissionStatus} from '../../services/device/permissions.types';
import {HONOUR_LABEL} from './CameraPanel';

type Obstacle = Exclude<PermissionStatus, 'granted'>;

const WORDING: Record<Obstacle, {title: string; message: string}> = {
  unasked: {
    title: 'Show that you trained',
    message:
      'A session is logged with a photo from the camera. Only your partner sees it.',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Allow the camera in Settings to log with a photo, or give your word for your partner to validate.',
  },
  restricted: {
    title: 'The camera is restricted',
    message:
      'Screen Time or a device profile blocks it on this phone. You can still give your word for your partner to validate.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'You can still give your word for your partner to validate.',
  },
};

interface NoCameraProps {
  obstacle: Obstacle;
  onAsk: () => void;
  onSettings: () => void;
  onHonour: () => void;
}

export const NoCamera = ({
  obstacle,
  onAsk,
  onSettings,
  onHonour,
}: NoCameraProps) => {
  const actions: Partial<
    Record<Obstacle, {label: string; onPress: () => void}>
  > = {
    unasked: {label: 'Continue', onPress: onAsk},
    denied: {label: 'Open Settings', onPress: onSettings},
  };
  const action = actions[obstacle];
  return (
    <EmptyState
      icon={obstacle === 'unasked' ? 'camera' : 'camera-off'}
      {...WORDING[obstacle]}
      action={action}>
      <PillButton
        label={HONOUR_LABEL}
        kind={action ? 'secondary' : 'primary'}
        onPress={onHonour}
      />
    </EmptyState>
  );
};
