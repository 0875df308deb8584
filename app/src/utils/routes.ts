import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {IsoWeek, PastDuo, Place, Session} from '@workout-partner/domain';

type ScreenParams = {
  SignIn: undefined;
  Starting: undefined;
  Onboarding: undefined;
  DuoSetup: undefined;
  Home: undefined;
  Feed: {sessionId?: string} | undefined;
  Trophies: undefined;
  Settings: undefined;
  Profile: undefined;
  Notifications: undefined;
  Subscription: undefined;
  AccountDeleted: undefined;
  LogSession: undefined;
  PhotoViewer: {
    session: Pick<
      Session,
      'id' | 'photoKey' | 'thumbHash' | 'photoWidth' | 'photoHeight'
    >;
    label: string;
  };
  ForfeitSetup: undefined;
  WeekSummary: {isoWeek: IsoWeek; duoId?: string};
  Paywall: undefined;
  Reward: undefined;
  Places: undefined;
  PlaceEditor: {place: Place} | undefined;
  PastDuos: undefined;
  PastFeed: {duo: PastDuo};
};

type TabParams = Record<
  'HomeTab' | 'FeedTab' | 'TrophiesTab' | 'SettingsTab',
  NavigatorScreenParams<ScreenParams> | undefined
>;

export type RouteParams = ScreenParams &
  TabParams & {Tabs: NavigatorScreenParams<TabParams> | undefined};

export type Route = keyof RouteParams;

export type ScreenProps<Name extends Route> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** The tab that each tab's first screen sits in. */
export const TAB_OF: Partial<Record<Route, Route>> = {
  Home: 'HomeTab',
  Feed: 'FeedTab',
  Trophies: 'TrophiesTab',
  Settings: 'SettingsTab',
};
