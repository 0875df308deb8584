import type {Product} from '../../services/device/billingService.types';
import {plural} from '../../utils/plural';

const PERIODS = {annual: 'year', monthly: 'month'} as const;

/** "£29.99 a year" */
export const priceWording = ({price, plan}: Product): string =>
  `${price} a ${PERIODS[plan]}`;

/** "7 days free" */
export const trialWording = ({trial}: Product): string | null =>
  trial && `${plural(trial.count, trial.unit)} free`;

export const renewalWording = (product: Product): string => {
  const trial = trialWording(product);
  const price = priceWording(product);
  return `${trial ? `${trial}, then ${price}` : price}, charged to your Apple account. It renews automatically unless you cancel in your Apple account at least 24 hours before the ${trial ? 'trial or ' : ''}${PERIODS[product.plan]} ends.`;
};
