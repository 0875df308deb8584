import type {Member, Session} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Icon, PhotoView, Tappable, Txt} from '../../components';
import {usePhoto} from '../../hooks/usePhoto';
import {space} from '../../utils/sizes';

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
        onPress={onOpen}>
        <View style={styles.byline}>
          <Avatar name={partner.displayName} uri={avatar.uri} who="partner" />
          <View style={styles.words}>
            <Txt variant="strong" numberOfLines={1}>
              {partner.displayName}'s latest
            </Txt>
            <Txt variant="caption" colour="muted">
              {session.sport} · {when}
            </Txt>
          </View>
          <Icon name="chevron-right" colour="muted" />
        </View>
        <PhotoView
          uri={photo.uri}
          label={label}
          thumbHash={session.thumbHash}
          aspectRatio={(session.photoWidth ?? 1) / (session.photoHeight ?? 1)}
        />
      </Tappable>
    </Card>
  );
};

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  words: {flex: 1},
});
