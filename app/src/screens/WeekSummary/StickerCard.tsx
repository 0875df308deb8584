import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, PillButton, Txt} from '../../components';
import {permissions} from '../../services/device/permissions';
import {Sticker} from './Sticker';
import type {Result, Week} from './summaryWording';
import {EXPORT_SIZE, useStickerExport} from './useStickerExport';

interface StickerCardProps {
  week: Week;
}

const SHARE_OF_WIDTH = 0.7;

const spoken = ({displayName, done, goal}: Result) =>
  `${displayName} ${done} of ${goal} days`;

export const StickerCard = ({week}: StickerCardProps) => {
  const {width} = useWindowDimensions();
  const {drawing, busy, photosDenied, share, save} = useStickerExport();
  return (
    <Card title="Sticker">
      <View
        accessible
        role="img"
        aria-label={`Sticker: ${spoken(week.mine)}, ${spoken(week.theirs)}`}
        style={styles.shown}>
        <Sticker week={week} size={width * SHARE_OF_WIDTH} />
      </View>
      <View aria-hidden style={styles.unseen}>
        <View style={styles.fullSize}>
          <Sticker ref={drawing} week={week} size={EXPORT_SIZE} />
        </View>
      </View>
      <PillButton
        label="Share sticker"
        icon="export-variant"
        disabled={busy}
        onPress={share}
      />
      <PillButton
        label="Save to photos"
        icon="tray-arrow-down"
        kind="secondary"
        disabled={busy}
        onPress={save}
      />
      {photosDenied && (
        <>
          <Txt role="alert" colour="danger" centred>
            Allow access to your photos in Settings to save the sticker.
          </Txt>
          <PillButton
            label="Open Settings"
            kind="quiet"
            onPress={permissions.openSettings}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  shown: {alignSelf: 'center'},
  fullSize: {width: EXPORT_SIZE, height: EXPORT_SIZE},
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
