import type { StackScreenProps } from '@react-navigation/stack';

export type RootStackParamList = {
  Disclaimer: undefined;
  Home: undefined;
  Helicopters: undefined;
  /** Without helicopterId, it creates a helicopter. */
  HelicopterEdit: { helicopterId?: string };
  /** With helicopterId, it lists only that helicopter's flights. */
  Flights: { helicopterId: string } | undefined;
  Loading: undefined;
  Performance: undefined;
  E6B: undefined;
  Manifest: undefined;
  SentManifest: { manifestKey: string };
  Settings: undefined;
  About: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParamList, Name>;
