import type {CameraMode} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {
  Icon,
  PillButton,
  SegmentedPills,
  Tappable,
  Txt,
} from '../../components';
import type {IconName} from '../../components';
import type {CaptureControls} from '../../services/camera/useCapture';
import {space} from '../../utils/sizes';
import {ShutterButton} from './ShutterButton';
import {sportIcon} from './sports';

export const HONOUR_LABEL = 'No photo — word of honour';

const MODES = [
  {value: 'back', label: 'Back'},
  {value: 'front', label: 'Front'},
  {value: 'both', label: 'Both'},
] as const;

interface CameraPanelProps {
  camera: CaptureControls;
  mode: CameraMode;
  flash: boolean;
  sport: string;
  onMode: (mode: CameraMode) => void;
  onFlash: (flash: boolean) => void;
  onSport: () => void;
  onHonour: () => void;
}

export const CameraPanel = ({
  camera,
  mode,
  flash,
  sport,
  onMode,
  onFlash,
  onSport,
  onHonour,
}: CameraPanelProps) => {
  const busy = camera.capture.step !== 'aiming';
  return (
    <>
      <SegmentedPills
        label="Camera"
        options={MODES.map(option => ({...option, disabled: busy}))}
        value={mode}
        onChange={onMode}
      />
      <View style={styles.row}>
        <Tappable
          aria-label={`Sport: ${sport}`}
          disabled={busy}
          onPress={onSport}
          style={styles.side}>
          <Captioned icon={sportIcon(sport)} text={sport} />
        </Tappable>
        <ShutterButton camera={camera} />
        <Tappable
          role="switch"
          aria-label="Flash"
          aria-checked={flash}
          disabled={busy}
          onPress={() => onFlash(!flash)}
          style={styles.side}>
          <Captioned
            icon={flash ? 'flash' : 'flash-off'}
            text={flash ? 'Flash on' : 'Flash off'}
          />
        </Tappable>
      </View>
      <PillButton
        label={HONOUR_LABEL}
        kind="quiet"
        size="small"
        disabled={busy}
        onPress={onHonour}
        style={styles.honour}
      />
    </>
  );
};

interface CaptionedProps {
  icon: IconName;
  text: string;
}

const Captioned = ({icon, text}: CaptionedProps) => (
  <>
    <Icon name={icon} colour="link" />
    <Txt variant="label" fitted numberOfLines={1} style={styles.caption}>
      {text}
    </Txt>
  </>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  side: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  caption: {maxWidth: '100%'},
  honour: {marginVertical: -space.sm, paddingHorizontal: 0},
});
