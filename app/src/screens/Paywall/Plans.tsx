import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PillButton, Txt} from '../../components';
import type {PurchaseOutcome} from '../../core/purchases';
import type {Product} from '../../services/device/billingService.types';
import {space} from '../../utils/sizes';
import {OutcomeNotice} from './OutcomeNotice';
import {PlanOption} from './PlanOption';
import {renewalWording} from './planWording';

interface PlansProps {
  products: readonly Product[];
  buying: boolean;
  disabled: boolean;
  outcome: PurchaseOutcome | null;
  onBuy: (product: Product) => void;
}

export const Plans = ({
  products,
  buying,
  disabled,
  outcome,
  onBuy,
}: PlansProps) => {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = products.find(({id}) => id === chosenId) ?? products[0];
  const paid = outcome === 'unconfirmed' || outcome === 'refused';
  const offer = chosen?.trial ? 'Start free trial' : 'Subscribe';
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {products.map(product => (
          <PlanOption
            key={product.id}
            product={product}
            chosen={product === chosen}
            disabled={disabled || paid}
            onChoose={() => setChosenId(product.id)}
          />
        ))}
      </View>
      <OutcomeNotice outcome={outcome} />
      {chosen && (
        <>
          <PillButton
            label={paid ? 'Try again' : offer}
            busy={buying}
            disabled={disabled}
            onPress={() => onBuy(chosen)}
          />
          <Txt variant="caption" colour="muted">
            {renewalWording(chosen)}
          </Txt>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({plans: {gap: space.sm}});
