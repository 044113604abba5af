import type { ComponentType } from 'react';
import type { RouteProps, Routes, TabRoutes } from '@/components/layout/routes';
import { AddDrawingRoute } from './addDrawing';
import { BreakdownRoute } from './breakdown';
import { CanvasRoute } from './canvas';
import { ExportingRoute } from './exporting';
import { MembersRoute } from './members';
import { PropertiesRoute } from './properties';
import { PropertyRoute } from './property';
import { RepairTypeRoute } from './repairType';
import { RepairTypesRoute } from './repairTypes';
import { ScaleRoute } from './scale';
import { SettingsRoute } from './settings';
import { SettlementRoute } from './settlement';
import { SignInRoute } from './signIn';
import { TotalsRoute } from './totals';
import { VerifyEmailRoute } from './verifyEmail';

interface Tab {
  path: string;
  component: ComponentType;
  adminOnly?: boolean;
}

export const TABS: Record<keyof TabRoutes, Tab> = {
  Properties: { path: 'properties', component: PropertiesRoute },
  RepairTypes: { path: 'repair-types', component: RepairTypesRoute },
  Members: { path: 'members', component: MembersRoute, adminOnly: true },
  Settings: { path: 'settings', component: SettingsRoute },
};

export type PageName = Exclude<keyof Routes, 'Tabs'>;

export interface PageRoute<Name extends PageName> {
  path: string;
  component: ComponentType<RouteProps<Name>>;
  /** The session in which it exists. Left out, that of a verified member. */
  session?: 'signedOut' | 'unverified';
  /** What a link opens beneath it, so that Back leads there. */
  parent?: 'Property' | 'Canvas';
  /** A swipe on it pans a drawing, and must not go back. */
  pans?: boolean;
}

const inProperty = (page: string) =>
  ({ path: `properties/:propertyId/${page}`, parent: 'Property' }) as const;

export const PAGES: { [Name in PageName]: PageRoute<Name> } = {
  SignIn: { path: 'sign-in', component: SignInRoute, session: 'signedOut' },
  VerifyEmail: { path: 'verify-email', component: VerifyEmailRoute, session: 'unverified' },
  RepairType: { path: 'repair-type/:repairTypeId?', component: RepairTypeRoute },
  Property: { path: 'properties/:propertyId', component: PropertyRoute },
  AddDrawing: { ...inProperty('add-drawing'), component: AddDrawingRoute },
  Totals: { ...inProperty('totals'), component: TotalsRoute },
  Settlement: { ...inProperty('settlement'), component: SettlementRoute },
  Breakdown: { ...inProperty('breakdown'), component: BreakdownRoute },
  Export: { ...inProperty('export'), component: ExportingRoute },
  Canvas: { path: 'drawings/:drawingId', component: CanvasRoute, pans: true },
  Scale: { path: 'drawings/:drawingId/scale', component: ScaleRoute, parent: 'Canvas', pans: true },
};
