import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type RouteName = keyof ReactNavigation.RootParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Pick<ReactNavigation.RootParamList, RouteName>,
  Name
>;
