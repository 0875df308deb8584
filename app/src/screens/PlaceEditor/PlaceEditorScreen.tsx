import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Card,
  ConfirmModal,
  PillButton,
  PillField,
  Screen,
  Txt,
} from '../../components';
import {PlaceMap} from '../../services/device/PlaceMap';
import type {ScreenProps} from '../../utils/routes';
import {radius} from '../../utils/sizes';
import {usePalette} from '../../utils/theme';
import {usePlaceEditor} from './usePlaceEditor';

const MAP_SHARE_OF_SCREEN = 0.33;

export const PlaceEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'PlaceEditor'>) => {
  const place = route.params?.place;
  const {form, centre, movePin, locating, pinHere, discardQuestion} =
    usePlaceEditor(place);
  const palette = usePalette();
  const {height} = useWindowDimensions();
  const errors = form.submitCount > 0 ? form.errors : {};
  return (
    <Screen
      title={place ? 'Edit place' : 'New place'}
      layout="form"
      onBack={navigation.goBack}>
      <Card>
        <PlaceMap
          centre={centre}
          pin={form.values.pin}
          onPin={movePin}
          tint={palette.action}
          style={[styles.map, {height: height * MAP_SHARE_OF_SCREEN}]}
        />
        {errors.pin ? (
          <Txt role="alert" variant="caption" colour="danger">
            {errors.pin}
          </Txt>
        ) : (
          <Txt variant="caption" colour="muted">
            Tap the map to set the pin.
          </Txt>
        )}
        <PillButton
          label="Pin where I am"
          kind="secondary"
          size="small"
          icon="crosshairs-gps"
          busy={locating}
          onPress={pinHere}
        />
        <PillField
          label="Place name"
          placeholder="Gym, pool, park"
          returnKeyType="done"
          value={form.values.label}
          error={errors.label}
          onChangeText={form.handleChange('label')}
          onSubmitEditing={() => form.submitForm()}
        />
        <PillButton
          label="Save"
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
      <ConfirmModal {...discardQuestion} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: {borderRadius: radius.tile, overflow: 'hidden'},
});
