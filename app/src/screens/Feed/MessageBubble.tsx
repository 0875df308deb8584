import {StyleSheet, View} from 'react-native';
import {Txt} from '../../components';
import type {MessageRow} from '../../services/feed/feedRows';
import {timeWording} from '../../utils/dateWording';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {authorOf} from './scene';
import type {Scene} from './scene';
import {pendingStanding} from './standing';
import {UnsentNotice} from './UnsentNotice';

interface MessageBubbleProps {
  message: MessageRow;
  scene: Scene;
}

export const MessageBubble = ({message, scene}: MessageBubbleProps) => {
  const styles = useStyles();
  const {text, createdAt, pending} = message;
  const {who, name} = authorOf(scene, message.userId);
  const note = pending
    ? pendingStanding(pending)
    : {
        label: timeWording(createdAt, scene.today, scene.zone),
        colour: 'muted' as const,
      };
  return (
    <View role="article" style={[styles.bubble, styles[who]]}>
      <View style={styles.byline}>
        <Txt
          variant="label"
          colour={who === 'me' ? 'link' : 'partnerText'}
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Txt>
        <Txt variant="caption" colour={note.colour}>
          {note.label}
        </Txt>
      </View>
      <Txt selectable>{text}</Txt>
      {pending && scene.live && (
        <UnsentNotice row={message} pending={pending} live={scene.live} />
      )}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      marginHorizontal: space.edge,
      paddingVertical: space.md,
      paddingHorizontal: space.lg,
      borderRadius: radius.card,
      overflow: 'hidden',
    },
    me: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: space.xs,
      borderWidth: 1,
      borderColor: palette.me,
      backgroundColor: palette.tint,
    },
    partner: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: space.xs,
      backgroundColor: palette.card,
    },
    byline: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
    name: {flexShrink: 1},
  }),
);
