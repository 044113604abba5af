import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from './routes';

/** A page of a property opens on top of that property, so that Back leads there. */
const withParent: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const [tabs, page] = state?.routes ?? [];
  const { propertyId }: { propertyId?: string } = page?.params ?? {};
  if (!propertyId || page.name === 'Property') return state;
  return { index: 2, routes: [tabs, { name: 'Property', params: { propertyId } }, page] };
};

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  getStateFromPath: withParent,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      VerifyEmail: 'verify-email',
      Tabs: {
        screens: {
          Properties: 'properties',
          RepairTypes: 'repair-types',
          Members: 'members',
          Settings: 'settings',
        },
      },
      RepairType: 'repair-type/:repairTypeId?',
      Property: 'properties/:propertyId',
      AddDrawing: 'properties/:propertyId/add-drawing',
      Totals: 'properties/:propertyId/totals',
      Settlement: 'properties/:propertyId/settlement',
      Breakdown: 'properties/:propertyId/breakdown',
      Export: 'properties/:propertyId/export',
      Canvas: 'drawings/:drawingId',
      Scale: 'drawings/:drawingId/scale',
    },
  },
};
