import {PillButton, Txt} from '../../components';
import type {Mishap} from '../../services/camera/captureSequence';

const WORDING: Record<Mishap, string> = {
  interrupted: 'The selfie was interrupted',
  failed: "The selfie didn't take",
};

interface StalledPanelProps {
  mishap: Mishap;
  onRetry: () => void;
  onKeepFirst: () => void;
}

export const StalledPanel = ({
  mishap,
  onRetry,
  onKeepFirst,
}: StalledPanelProps) => (
  <>
    <Txt role="alert" variant="heading" centred>
      {WORDING[mishap]}
    </Txt>
    <PillButton label="Try the selfie again" onPress={onRetry} />
    <PillButton
      label="Keep the first photo"
      kind="secondary"
      onPress={onKeepFirst}
    />
  </>
);
