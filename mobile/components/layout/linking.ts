import { type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from './routes';

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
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
