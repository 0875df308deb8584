import {createIphone, elapse} from '../../core/testing/iphone';
import {START} from '../../core/testing/scriptedServer';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const MONTHLY = {id: 'pro.monthly', title: 'Mensuel', price: '4,49 €'};
const ANNUAL = {id: 'pro.annual', title: 'Annuel', price: '34,99 €'};

let phone;

beforeEach(() => {
  phone = createIphone();
});

const openPaywall = async () => {
  await phone.launch();
  // A launch loads every module afresh, React among them.
  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');
  // Loading it installs a new fake clock, set to the real date.
  jest.setSystemTime(START);
  const {Provider} = require('react-redux');
  const {PaywallScreen} = require('./PaywallScreen');
  const screen = render(
    <Provider store={phone.engine.store}>
      <PaywallScreen navigation={{goBack: jest.fn()}} />
    </Provider>,
  );
  await act(() => elapse());
  const tap = async (name: string) => {
    fireEvent.press(screen.getByRole('button', {name}));
    await act(() => elapse());
  };
  return {screen, tap};
};

it('shows the store’s prices, and no trial to an account that has had one', async () => {
  phone.storeKit.loadProducts.mockResolvedValue([MONTHLY, ANNUAL]);
  const {screen} = await openPaywall();
  expect(screen.getByText('4,49 € a month')).toBeTruthy();
  expect(
    screen.getByText(/^34,99 € a year, charged .* renews automatically/),
  ).toBeTruthy();
  expect(screen.queryByText(/free/)).toBeNull();
  expect(screen.getAllByRole('link')).toHaveLength(2);
});

it('keeps Restore when the plans cannot be had, and tries again', async () => {
  phone.storeKit.loadProducts
    .mockRejectedValueOnce(new Error('No network'))
    .mockResolvedValue([{...ANNUAL, trial: {count: 2, unit: 'week'}}]);
  const {screen, tap} = await openPaywall();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeTruthy();
  await tap('Try again');
  expect(screen.getByText(/^2 weeks free, then 34,99 € a year/)).toBeTruthy();
});

it.each(['active', 'waiting'])(
  'sells nothing to a subscriber whose duo is %s',
  async duoStatus => {
    Object.assign(phone.server, {duoStatus, proUntil: '2027-02-06T00:00:00Z'});
    phone.storeKit.loadProducts.mockResolvedValue([MONTHLY, ANNUAL]);
    const {screen} = await openPaywall();
    expect(screen.getByText('You have Pro')).toBeTruthy();
    expect(screen.queryByRole('radio')).toBeNull();
  },
);
