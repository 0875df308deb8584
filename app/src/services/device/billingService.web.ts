export {localBilling as billingService} from './localBilling';
