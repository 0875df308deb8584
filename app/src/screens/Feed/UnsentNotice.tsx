import {StyleSheet, View} from 'react-native';
import {PillButton, Txt} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import type {FeedRow, Pending} from '../../services/feed/feedRows';
import {space} from '../../utils/sizes';
import type {LiveActions} from './scene';

interface UnsentNoticeProps {
  row: FeedRow;
  pending: Pending;
  live: LiveActions;
}

/** Why a queued item is held up, and what the member can do about it. Nothing while it is on its way. */
export const UnsentNotice = ({row, pending, live}: UnsentNoticeProps) => {
  const {offline} = useConnection();
  if (pending.state === 'queued') {
    return (
      offline && (
        <Txt variant="caption" colour="muted">
          It will be sent when you are back online.
        </Txt>
      )
    );
  }
  return (
    <View style={styles.notice}>
      <Txt
        role="alert"
        variant="caption"
        colour={pending.problem ? 'danger' : 'warning'}>
        {pending.problem ??
          'This has not gone through yet. It is safe on your phone, and we will keep trying.'}
      </Txt>
      <View style={styles.buttons}>
        <PillButton
          label="Delete"
          kind="quiet"
          size="small"
          onPress={() => live.discard(row)}
          style={styles.button}
        />
        <PillButton
          label="Retry"
          icon="refresh"
          size="small"
          onPress={() => live.retry(row.id)}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {gap: space.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
});
