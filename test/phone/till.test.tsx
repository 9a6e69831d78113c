import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { openActiveStore } from '@/dev/node/sign-in';
import { fr } from '@/locales/fr/translation';
import { deleteDraft } from '@/services/drafts';

import { getDevice, launchApp, openRoute, signInToSampleShop, tapLabel, tapText } from './support/phone-app';

const BREAD_SKU = 'A001';

let context;

beforeAll(async () => {
  context = await signInToSampleShop();
});

beforeEach(async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  await deleteDraft(context, 'cart');
  await launchApp();
  await tapText('Nouvelle vente');
});

async function openShareSheetOfNewSale() {
  await tapText('Pain baguette');
  await tapText('Encaisser');
  await tapText('Valider la vente');
  await tapText('Partager');
}

test('a code that the camera reports on several frames adds its product once', async () => {
  await tapLabel('Scanner un code-barres');
  const { onBarcodeScanned } = await waitFor(() => screen.UNSAFE_getByType('CameraView').props);

  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data: BREAD_SKU })));

  expect(await screen.findByLabelText('Panier 1 produit 150 F')).toBeOnTheScreen();
});

test('with the camera permission denied for good, the scanner offers the settings', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }, jest.fn(), jest.fn()]);

  await tapLabel('Scanner un code-barres');

  expect(await screen.findByText('Ouvrir les réglages')).toBeOnTheScreen();
});

test('two quick reads of a keyboard scanner add two', async () => {
  const input = await screen.findByTestId('keyboard-scanner', { includeHiddenElements: true });

  fireEvent(input, 'submitEditing', { nativeEvent: { text: BREAD_SKU } });
  fireEvent(input, 'submitEditing', { nativeEvent: { text: BREAD_SKU } });

  expect(await screen.findByLabelText('Panier 1 produit 300 F')).toBeOnTheScreen();
});

test('the receipt goes to the share sheet as a named PDF file', async () => {
  await openShareSheetOfNewSale();

  await tapText('PDF');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/recu-[a-z]{3}-\d{4}\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    ),
  );
});

test('a failed PDF says so and leaves the receipt on screen', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await openShareSheetOfNewSale();

  await tapText('PDF');

  expect(await screen.findByText(/Le PDF n’a pas pu être partagé/)).toBeOnTheScreen();
  expect(screen.getByText('Vente enregistrée')).toBeOnTheScreen();
});

test('the receipt is shared as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShareSheetOfNewSale();

  await tapText('Texte');

  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('1 x 150 F : 150 F') }),
  );
});

test('the receipt prints at the chosen paper width', async () => {
  await openShareSheetOfNewSale();
  await tapText('80 mm');
  await screen.findByText('Sur papier de 80 mm');

  await tapText('Imprimer');

  await waitFor(() => expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 227 })));
});

test('on a full disk the app says that the sale was not saved, and keeps the cart', async () => {
  const { database } = await openActiveStore(await getDevice());
  await database.executeStatement(
    "CREATE TEMP TRIGGER full_disk BEFORE INSERT ON outbox BEGIN SELECT raise(ROLLBACK, 'database or disk is full'); END",
    [],
  );
  await tapText('Pain baguette');
  await tapText('Encaisser');

  await tapText('Valider la vente');

  expect(await screen.findByText(/^La vente n’est pas enregistrée/)).toBeOnTheScreen();
  await database.executeStatement('DROP TRIGGER full_disk', []);
  await tapText('Valider la vente');
  expect(await screen.findByText('Vente enregistrée')).toBeOnTheScreen();
});

test('a screen that fails shows a way back and leaves the till working', async () => {
  const { database } = await openActiveStore(await getDevice());
  const [[saleId]] = await database.executeStatement(
    "UPDATE sales SET lines = '[null]' WHERE rowid = 1 RETURNING id",
    [],
  );
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  openRoute(`/sales/${saleId}`);

  await screen.findByText(fr.errors.screenFailed);
  await tapLabel('Retour');
  consoleError.mockRestore();
  expect(await screen.findByText('Encaisser')).toBeOnTheScreen();
});
