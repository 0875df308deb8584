import {
  Card,
  EmptyState,
  PillButton,
  Screen,
  Skeleton,
  Txt,
} from '../../components';
import type {ScreenProps} from '../../utils/routes';
import {sizes} from '../../utils/sizes';
import {BenefitsCard} from './BenefitsCard';
import {LegalLinks} from './LegalLinks';
import {OutcomeNotice} from './OutcomeNotice';
import {Plans} from './Plans';
import {usePaywall} from './usePaywall';

export const PaywallScreen = ({navigation}: ScreenProps<'Paywall'>) => {
  const {payer, products, error, reload, busy, bought, restored, buy, restore} =
    usePaywall(navigation.goBack);
  return (
    <Screen title="Pro" onClose={navigation.goBack}>
      <BenefitsCard />
      {payer ? (
        <EmptyState
          icon="check-decagram-outline"
          title="You have Pro"
          message={`It is paid for by ${payer}, so there is nothing more to buy.`}
          action={{label: 'Done', onPress: navigation.goBack}}
        />
      ) : (
        <Card>
          {products ? (
            <Plans
              products={products}
              buying={busy === 'buy'}
              disabled={!!busy}
              outcome={bought}
              onBuy={buy}
            />
          ) : error ? (
            <>
              <Txt role="alert" colour="danger" centred>
                {error}
              </Txt>
              <PillButton label="Try again" onPress={reload} />
            </>
          ) : (
            <Skeleton
              blocks={[sizes.bigControl, sizes.bigControl, sizes.control]}
            />
          )}
          <OutcomeNotice outcome={restored} />
          <PillButton
            label="Restore"
            kind="secondary"
            size="small"
            busy={busy === 'restore'}
            disabled={!!busy}
            onPress={restore}
          />
          <LegalLinks />
        </Card>
      )}
    </Screen>
  );
};
