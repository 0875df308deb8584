import type {IconName} from '../../components';
import type {Pending, SessionRow} from '../../services/feed/feedRows';
import type {Colour} from '../../utils/colours';

interface Standing {
  label: string;
  icon: IconName;
  colour: Colour;
}

export const pendingStanding = ({state}: Pending): Standing =>
  state === 'refused'
    ? {label: 'Not sent', icon: 'alert-circle', colour: 'danger'}
    : {label: 'Pending', icon: 'cloud-upload', colour: 'warning'};

/** What a session is worth towards its author's goal. */
export const standingOf = ({
  status,
  late,
  extra,
  pending,
}: SessionRow): Standing => {
  if (pending) {
    return pendingStanding(pending);
  }
  if (late) {
    return {label: 'Arrived too late', icon: 'clock-alert', colour: 'muted'};
  }
  if (status === 'rejected') {
    return {label: 'Rejected', icon: 'close-circle', colour: 'danger'};
  }
  if (status === 'awaiting_validation') {
    return {
      label: 'Awaiting validation',
      icon: 'timer-sand',
      colour: 'warning',
    };
  }
  return extra
    ? {label: 'Extra', icon: 'plus-circle', colour: 'link'}
    : {label: 'Counted', icon: 'check-circle', colour: 'success'};
};
