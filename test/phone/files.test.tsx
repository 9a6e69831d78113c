import { readFileSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';

import { launchApp, openRoute, signInToSampleShop, tapLabel, tapText } from './support/phone-app';

beforeAll(() => signInToSampleShop());

beforeEach(async () => {
  shareAsync.mockClear();
  await launchApp();
  openRoute('/reports?period=week');
});

test('the workbook is written to a file and handed to the share sheet', async () => {
  await tapText('Excel');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const parts = unzipSync(readFileSync(shareAsync.mock.calls[0][0].slice('file://'.length)));
  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('Rapport des ventes');
});

test('the PDF is printed on A4', async () => {
  await tapText('PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('Détail des ventes'),
    width: 595,
    height: 842,
  });
});

test('a failed export shows a message and keeps the screen', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await tapText('PDF');

  expect(await screen.findByText(/Le fichier n’a pas pu être créé/)).toBeOnTheScreen();
  expect(screen.getByText('Par jour')).toBeOnTheScreen();
});

test("a day from the system's date picker starts a custom period", async () => {
  await tapText('Dates');
  await tapLabel(/^Du /);
  const { onChange } = screen.UNSAFE_getByType('DateTimePicker').props;

  await act(async () => onChange({ type: 'set' }, new Date(2026, 0, 15)));
  await tapText('Appliquer');

  expect(await screen.findAllByText(/^15 janv. 2026 – /)).not.toHaveLength(0);
});

test("a file from the system's picker is previewed, and its cached copy is deleted", async () => {
  const file = new File(Paths.cache, 'prix.csv');
  file.write('Nom;Prix\nBissap;250');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'prix.csv', uri: file.uri }] });
  openRoute('/import/products');

  await tapText('Choisir un fichier');

  expect(await screen.findByText('Importer (1)')).toBeOnTheScreen();
  expect(file.exists).toBe(false);
});
