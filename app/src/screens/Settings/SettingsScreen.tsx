import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Card,
  ConfirmModal,
  PillButton,
  Screen,
  TileGrid,
  Txt,
} from '../../components';
import type {Tile} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {useHome} from '../../hooks/useHome';
import {usePhoto} from '../../hooks/usePhoto';
import {supportAddresses} from '../../services/device/serverAddress';
import {openAddress} from '../../utils/openAddress';
import type {ScreenProps} from '../../utils/routes';
import {sizes, space} from '../../utils/sizes';
import {goalWording} from './goalWording';
import {useParting} from './useParting';

export const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {offline} = useConnection();
  const {home, pro} = useHome();
  const avatar = usePhoto(home?.me.avatarKey);
  const {ask, question} = useParting();
  if (!home) {
    return null;
  }
  const {navigate, goBack} = navigation;
  const paired = home.duo?.status === 'active';

  const duoTiles: Tile[] = [
    {
      icon: 'handshake-outline',
      label: 'Forfeit',
      onPress: () => navigate('ForfeitSetup'),
    },
    {
      icon: 'gift-outline',
      label: 'Reward',
      locked: !pro,
      onPress: () => navigate(pro ? 'Reward' : 'Paywall'),
    },
  ];
  const tiles: Tile[] = [
    {
      icon: 'account-outline',
      label: 'Profile',
      onPress: () => navigate('Profile'),
    },
    {
      icon: 'bell-outline',
      label: 'Notifications',
      onPress: () => navigate('Notifications'),
    },
    ...(paired ? duoTiles : []),
    {
      icon: 'map-marker-outline',
      label: 'Places',
      locked: !pro,
      onPress: () => navigate('Places'),
    },
    {
      icon: 'crown-outline',
      label: 'Subscription',
      onPress: () => navigate('Subscription'),
    },
    {icon: 'history', label: 'Past duos', onPress: () => navigate('PastDuos')},
    {
      icon: 'lifebuoy',
      label: 'Report a problem',
      onPress: () => openAddress(supportAddresses.report),
    },
  ];

  return (
    <Screen
      title="Settings"
      offline={offline}
      onBack={paired ? undefined : goBack}>
      <Card>
        <View style={styles.me}>
          <Avatar
            name={home.me.displayName}
            uri={avatar.uri}
            size={sizes.bigControl}
          />
          <View style={styles.grow}>
            <Txt variant="heading">{home.me.displayName}</Txt>
            <Txt variant="caption" colour="muted">
              {goalWording(home)}
            </Txt>
          </View>
        </View>
        <TileGrid tiles={tiles} />
        <View style={styles.links}>
          <PillButton
            label="Terms"
            kind="quiet"
            size="small"
            onPress={() => openAddress(supportAddresses.terms)}
          />
          <PillButton
            label="Privacy"
            kind="quiet"
            size="small"
            onPress={() => openAddress(supportAddresses.privacy)}
          />
        </View>
      </Card>
      <Card>
        <PillButton
          label="Sign out"
          icon="logout"
          kind="secondary"
          onPress={() => ask('signOut')}
        />
        {paired && (
          <PillButton
            label="Leave duo"
            icon="account-minus-outline"
            kind="secondary"
            onPress={() => ask('leave')}
          />
        )}
        <PillButton
          label="Delete account"
          icon="trash-can-outline"
          kind="danger"
          onPress={() => ask('delete')}
        />
      </Card>
      <ConfirmModal {...question} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  me: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
  },
  grow: {flex: 1},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -space.md,
  },
});
