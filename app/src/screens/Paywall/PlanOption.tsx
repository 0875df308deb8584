import {StyleSheet, View} from 'react-native';
import {Icon, Tappable, Txt} from '../../components';
import type {Product} from '../../services/device/billingService.types';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {priceWording, trialWording} from './planWording';

interface PlanOptionProps {
  product: Product;
  chosen: boolean;
  disabled: boolean;
  onChoose: () => void;
}

export const PlanOption = ({
  product,
  chosen,
  disabled,
  onChoose,
}: PlanOptionProps) => {
  const styles = useStyles();
  const detail = [product.title, trialWording(product)]
    .filter(Boolean)
    .join(', ');
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${detail}, ${priceWording(product)}`}
      disabled={disabled}
      onPress={onChoose}
      style={[styles.option, chosen && styles.chosen]}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        colour={chosen ? 'link' : 'muted'}
      />
      <View style={styles.words}>
        {/* App Review wants the billed amount to be the most prominent. */}
        <Txt variant="heading">{priceWording(product)}</Txt>
        <Txt variant="caption" colour="muted">
          {detail}
        </Txt>
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.sm,
      paddingHorizontal: space.lg,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: palette.line,
    },
    chosen: {borderColor: palette.link, backgroundColor: palette.tint},
    words: {flex: 1},
  }),
);
