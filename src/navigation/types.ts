import { type NativeStackScreenProps } from '@react-navigation/native-stack';

import { type AccountParamList } from './account/params';
import { type BillingParamList } from './billing/params';
import { type ChatParamList } from './chat/params';
import { type FleetParamList } from './fleet/params';
import { type MediaParamList } from './media/params';
import { type ServiceJobParamList } from './serviceJob/params';
import { type TeamParamList } from './team/params';

export type RootStackParamList = AccountParamList &
  BillingParamList &
  ChatParamList &
  FleetParamList &
  MediaParamList &
  ServiceJobParamList &
  TeamParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
