import {REACTIONS} from '@workout-partner/domain';
import type {ReactionEmoji} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Avatar, Tappable, Txt} from '../../components';
import type {SessionRow} from '../../services/feed/feedRows';
import {radius, sizes, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {authorOf} from './scene';
import type {Scene} from './scene';

interface ReactionsProps {
  session: SessionRow;
  scene: Scene;
}

export const Reactions = ({session, scene}: ReactionsProps) => {
  const styles = useStyles();
  const {live} = scene;
  const giversOf = (emoji: ReactionEmoji) =>
    session.reactions
      .filter(reaction => reaction.emoji === emoji)
      .map(({userId}) => authorOf(scene, userId));

  return (
    <View style={styles.row}>
      {REACTIONS.map(emoji => {
        const givers = giversOf(emoji);
        const mine = givers.some(({who}) => who === 'me');
        const given = `${emoji} from ${givers.map(({name}) => name).join(' and ')}`;
        const disc = [
          styles.disc,
          mine ? styles.mine : givers.length > 0 && styles.theirs,
        ];
        const face = (
          <>
            <Txt variant="title" fitted>
              {emoji}
            </Txt>
            {givers.map(({who, displayName}) => (
              <View key={who} style={[styles.giver, styles[who]]}>
                <Avatar name={displayName} who={who} size={sizes.smallIcon} />
              </View>
            ))}
          </>
        );
        if (!live) {
          return (
            givers.length > 0 && (
              <View
                key={emoji}
                accessible
                role="img"
                aria-label={given}
                style={disc}>
                {face}
              </View>
            )
          );
        }
        return (
          <Tappable
            key={emoji}
            aria-label={givers.length > 0 ? given : `React with ${emoji}`}
            accessibilityHint={mine ? 'Takes your reaction back' : undefined}
            disabled={!!session.pending}
            onPress={() => live.react(session.id, mine ? null : emoji)}
            style={disc}>
            {face}
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: space.sm},
    disc: {
      flex: 1,
      maxWidth: sizes.bigControl + space.md,
      minHeight: sizes.touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: palette.clear,
      backgroundColor: palette.well,
    },
    mine: {borderColor: palette.link, backgroundColor: palette.tint},
    theirs: {borderColor: palette.partner},
    giver: {
      position: 'absolute',
      top: -space.sm,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: palette.card,
    },
    me: {left: -space.xs},
    partner: {right: -space.xs},
  }),
);
