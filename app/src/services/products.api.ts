import {api} from './api';
import {billingService} from './device/billingService';
import type {Product} from './device/billingService.types';
import {UNREACHABLE} from './errors';

const productsApi = api.injectEndpoints({
  endpoints: build => ({
    products: build.query<Product[], void>({
      queryFn: () =>
        billingService.getProducts().then(
          data => ({data}),
          () => ({
            error: {
              ...UNREACHABLE,
              message: "Can't get the plans from the App Store",
            },
          }),
        ),
      // Prices and the right to a trial belong to the Apple account, which can change.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useProductsQuery} = productsApi;
