import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Properties: undefined;
  RepairTypes: undefined;
  Members: undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  VerifyEmail: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without an id, a new type. */
  RepairType: { repairTypeId?: string } | undefined;
  Property: { propertyId: string };
  AddDrawing: { propertyId: string };
  Totals: { propertyId: string };
  Settlement: { propertyId: string };
  Breakdown: { propertyId: string };
  Export: { propertyId: string };
  Canvas: { drawingId: string };
  Scale: { drawingId: string; isNew?: boolean };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
