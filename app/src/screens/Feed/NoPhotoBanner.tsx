import {StyleSheet, View} from 'react-native';
import {Icon, Txt} from '../../components';
import type {SessionRow} from '../../services/feed/feedRows';
import {sizes, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {StandingChip} from './StandingChip';

interface NoPhotoBannerProps {
  session: SessionRow;
}

/** Leads a card in the photo's place. */
export const NoPhotoBanner = ({session}: NoPhotoBannerProps) => {
  const styles = useStyles();
  const honour = session.cameraMode === 'none';
  return (
    <View style={styles.banner}>
      <Icon
        name={honour ? 'handshake' : 'image-off-outline'}
        size={sizes.bigIcon + space.md}
        colour="link"
      />
      <View style={styles.words}>
        <Txt variant="strong" colour="link">
          {honour ? 'Word of honour' : 'Photo removed'}
        </Txt>
        <StandingChip session={session} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.lg,
      backgroundColor: palette.tint,
    },
    words: {flex: 1, alignItems: 'flex-start', gap: space.xs},
  }),
);
