import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/components/shell/app-root';
import { createNodeCapabilities } from '@/dev/node/capabilities';
import { openActiveStore } from '@/dev/node/sign-in';
import { SAMPLE_OWNER } from '@/dev/sample-shop/accounts';
import { appActivity } from '@/lib/database/schema/device';
import { createCapabilities } from '@/platform/capabilities';
import { requestSignIn, verifyCode } from '@/services/account/sign-in';
import { createDeviceOpener, openDevice } from '@/services/device';
import { syncOnce } from '@/services/sync/sync-once';

import { rootDirectory } from '../native-modules/expo-file-system';

configure({ asyncUtilTimeout: 20_000 });

// The app updates on real database and network replies, which no `act` call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The phone's real adapters, over the stand-ins for their native modules. */
export const capabilities = { ...createCapabilities(), defaultServerUrl: process.env.PHONE_SERVER_URL };

export const getDevice = createDeviceOpener(capabilities);

export function openSecondDevice() {
  const { secrets, databaseFiles } = createNodeCapabilities(mkdtempSync(join(rootDirectory, 'device-')), '');
  return openDevice({ ...capabilities, secrets, databaseFiles });
}

export async function listCodes(contact) {
  const response = await fetch(`${process.env.PHONE_INBOX_URL}/messages?to=${encodeURIComponent(contact)}`);
  return (await response.json()).map((message) => message.code);
}

/** Signs in through the services and returns a context on the app's files. */
export async function signInToSampleShop(otherDevice, account = SAMPLE_OWNER) {
  const device = otherDevice ?? (await getDevice());
  await requestSignIn(device, { ...account, language: 'fr' });
  // Test files run in parallel, so the newest code may belong to another one.
  for (const code of await listCodes(account.contact)) {
    const [{ status }] = await Promise.allSettled([verifyCode(device, code, 'fr')]);
    if (status === 'rejected') continue;
    const context = await openActiveStore(device);
    await syncOnce(context);
    await device.settingsDatabase.orm.update(appActivity).set({ lastActiveMs: Date.now() });
    return context;
  }
  throw new Error('No code in the inbox matches the challenge');
}

export async function launchApp(expectedText = 'Bonjour Awa') {
  render(<AppRoot capabilities={capabilities} getDevice={getDevice} routes={getMockContext('./app')} />);
  await screen.findByText(expectedText);
}

export function openRoute(href) {
  act(() => router.navigate(href));
}

export async function tapText(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
}

export async function tapLabel(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

export async function fillField(label, text) {
  const inputs = (await screen.findAllByLabelText(label)).filter((element) => element.type === 'TextInput');
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}
