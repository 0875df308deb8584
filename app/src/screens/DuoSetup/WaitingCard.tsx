import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card, PillButton, Txt} from '../../components';
import {radius, space} from '../../utils/sizes';
import {themedStyles, usePalette} from '../../utils/theme';

interface WaitingCardProps {
  code: string;
  cancelling: boolean;
  onCopy: () => void;
  onShare: () => void;
  onCancel: () => void;
}

export const WaitingCard = ({
  code,
  cancelling,
  onCopy,
  onShare,
  onCancel,
}: WaitingCardProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const characters = [...code];
  return (
    <Card title="Send your partner this code">
      <View
        accessible
        role="img"
        aria-label={`Your code: ${characters.join(' ')}`}
        style={styles.code}>
        {characters.map((character, index) => (
          <View key={index} style={styles.character}>
            <Txt variant="display" colour="link" fitted centred>
              {character}
            </Txt>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <PillButton
          label="Copy"
          icon="content-copy"
          kind="secondary"
          onPress={onCopy}
          style={styles.action}
        />
        <PillButton
          label="Share"
          icon="export-variant"
          onPress={onShare}
          style={styles.action}
        />
      </View>
      <View style={styles.waiting}>
        <ActivityIndicator aria-hidden color={palette.partner} />
        <Txt variant="strong" style={styles.words}>
          Waiting for partner
        </Txt>
      </View>
      <Txt variant="caption" colour="muted" centred>
        Your first week starts when they join. You can close the app meanwhile.
      </Txt>
      <PillButton
        label="Cancel duo"
        kind="quiet"
        size="small"
        busy={cancelling}
        onPress={onCancel}
      />
    </Card>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    code: {flexDirection: 'row', gap: space.xs},
    character: {
      flex: 1,
      paddingVertical: space.md,
      borderRadius: radius.tile,
      backgroundColor: palette.well,
    },
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
    action: {flexGrow: 1},
    waiting: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      marginTop: space.md,
    },
    words: {flexShrink: 1},
  }),
);
