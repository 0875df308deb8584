import {canValidate, dayAt, formatDay} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, IconButton, Txt} from '../../components';
import {usePhoto} from '../../hooks/usePhoto';
import type {SessionRow} from '../../services/feed/feedRows';
import {timeWording} from '../../utils/dateWording';
import {space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {NoPhotoBanner} from './NoPhotoBanner';
import {Reactions} from './Reactions';
import {authorOf} from './scene';
import type {Scene} from './scene';
import {SessionPhoto} from './SessionPhoto';
import {UnsentNotice} from './UnsentNotice';
import {Verdict} from './Verdict';

interface SessionCardProps {
  session: SessionRow;
  scene: Scene;
}

export const SessionCard = ({session, scene}: SessionCardProps) => {
  const {sport, caption, photoKey, loggedAt, day, pending} = session;
  const {zone, today, live} = scene;
  const author = authorOf(scene, session.userId);
  const styles = useStyles();
  const avatar = usePhoto(author.avatarKey);
  const mine = author.who === 'me';
  const heldUp = pending && pending.state !== 'queued';
  const backdated = day !== dayAt(Date.parse(loggedAt), zone);

  return (
    <Card flush role="article" style={styles.rim}>
      {photoKey ? (
        <SessionPhoto
          session={session}
          label={`${mine ? 'your' : `${author.name}'s`} photo: ${sport}`}
        />
      ) : (
        <NoPhotoBanner session={session} />
      )}
      <View style={styles.body}>
        <View style={styles.byline}>
          <Avatar name={author.displayName} uri={avatar.uri} who={author.who} />
          <View style={styles.words}>
            <Txt role="heading" variant="heading">
              {sport}
            </Txt>
            <View style={styles.when}>
              <Txt
                variant="label"
                colour={mine ? 'link' : 'partnerText'}
                numberOfLines={1}
                style={styles.name}>
                {author.name}
              </Txt>
              <Txt variant="caption" colour="muted">
                {timeWording(loggedAt, today, zone)}
              </Txt>
            </View>
            {backdated && (
              <Txt variant="caption" colour="muted">
                For {formatDay(day, 'dddd D MMM')}
              </Txt>
            )}
          </View>
          {mine && !heldUp && (
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${sport}`}
              colour="muted"
              onPress={() => scene.deleteSession(session)}
            />
          )}
        </View>
        {!!caption && <Txt selectable>{caption}</Txt>}
        {live && pending && (
          <UnsentNotice row={session} pending={pending} live={live} />
        )}
        {live && canValidate(session, scene.me.id) && (
          <Verdict
            onValidate={() => live.validate(session)}
            onReject={() => live.reject(session)}
          />
        )}
        {!heldUp && (live || session.reactions.length > 0) && (
          <Reactions session={session} scene={scene} />
        )}
      </View>
    </Card>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    // Or a photo of sky runs into the backdrop.
    rim: {borderWidth: 3, borderColor: palette.card},
    body: {padding: space.lg, gap: space.md},
    byline: {flexDirection: 'row', alignItems: 'center', gap: space.md},
    words: {flex: 1},
    when: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
    name: {flexShrink: 1},
  }),
);
