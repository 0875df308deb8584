import type {Member, Session} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, PhotoView, Tappable, Txt} from '../../components';
import {usePhoto} from '../../hooks/usePhoto';
import {sizes, space} from '../../utils/sizes';

interface PartnerPhotoCardProps {
  partner: Member;
  session: Session;
  when: string;
  onOpen: () => void;
}

export const PartnerPhotoCard = ({
  partner,
  session,
  when,
  onOpen,
}: PartnerPhotoCardProps) => {
  const photo = usePhoto(session.photoKey);
  const avatar = usePhoto(partner.avatarKey);
  const label = `${partner.displayName}'s latest photo`;
  return (
    <Card flush>
      <Tappable
        aria-label={`${label}: ${session.sport}, ${when}`}
        onPress={onOpen}
        style={styles.row}>
        <PhotoView
          uri={photo.uri}
          label={label}
          thumbHash={session.thumbHash}
          style={styles.photo}
        />
        <View style={styles.words}>
          <View style={styles.byline}>
            <Avatar
              name={partner.displayName}
              uri={avatar.uri}
              who="partner"
              size={sizes.bigIcon}
            />
            <Txt
              variant="label"
              colour="partnerText"
              numberOfLines={2}
              style={styles.name}>
              {partner.displayName}'s latest
            </Txt>
          </View>
          <Txt variant="title" numberOfLines={2}>
            {session.sport}
          </Txt>
          <Txt variant="caption" colour="muted">
            {when}
          </Txt>
          {!!session.caption && <Txt numberOfLines={3}>{session.caption}</Txt>}
        </View>
      </Tappable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minHeight: 2 * sizes.ring},
  photo: {width: '46%'},
  words: {flex: 1, gap: space.xs, padding: space.lg},
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
  },
  name: {flex: 1},
});
