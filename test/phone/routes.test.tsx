import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { STORE_ROUTES } from '@/components/shell/root-stack';
import { RECORD_TABLES } from '@/lib/database/record-tables';
import { fr } from '@/locales/fr/translation';

import { launchApp, openRoute, signInToSampleShop } from './support/phone-app';

const SIGNED_OUT_ROUTES = [
  'sign-in',
  'sign-up',
  'verify',
  'create-store',
  'choose-store',
  'join',
  'reset-password',
];

const storeRoutes = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !/[_+]/.test(path))
  .map((path) => path.replace('.tsx', ''))
  .filter((route) => !SIGNED_OUT_ROUTES.includes(route) && route !== '(tabs)/index');

let context;

beforeAll(async () => {
  context = await signInToSampleShop();
});

/** Fills a parameter such as `[saleId]` with the id of a record of that type. */
async function buildHref(route) {
  const path = `/${route.replace('(tabs)/', '').replace(/\/index$/, '')}`;
  const [parameter, recordType] = /\[(\w+)Id\]/.exec(path) ?? [];
  if (!parameter) return path;
  const [record] = await context.database.orm.select().from(RECORD_TABLES[recordType].table).limit(1);
  return path.replace(parameter, record.id);
}

test('every route of a store is behind the permission guard', () => {
  const pushedRoutes = storeRoutes.filter((route) => !route.startsWith('(tabs)'));

  expect(Object.keys(STORE_ROUTES).sort()).toEqual(['(tabs)', ...pushedRoutes].sort());
});

test.each(storeRoutes)('%s renders its data', async (route) => {
  await launchApp();

  openRoute(await buildHref(route));

  await waitFor(() => expect(screen.queryAllByLabelText(fr.common.loading).length).toBe(0));
  for (const text of ['Bonjour Awa', fr.errors.screenFailed, fr.errors.notLoaded, /^Introuvable/]) {
    expect(screen.queryByText(text)).not.toBeOnTheScreen();
  }
});
