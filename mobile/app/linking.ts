import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from '@/components/layout/routes';
import { PAGES, TABS, type PageName } from './routeTable';

const PARENT_PARAMS = { Property: 'propertyId', Canvas: 'drawingId' } as const;

const withParent: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const [tabs, page] = state?.routes ?? [];
  const name = page && PAGES[page.name as PageName].parent;
  if (!name) return state;
  const id = PARENT_PARAMS[name];
  const params = { [id]: (page.params as Record<string, string>)[id] };
  return { index: 2, routes: [tabs, { name, params }, page] };
};

const pathsOf = (routes: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  getStateFromPath: withParent,
  config: {
    initialRouteName: 'Tabs',
    screens: { ...pathsOf(PAGES), Tabs: { screens: pathsOf(TABS) } },
  },
};
