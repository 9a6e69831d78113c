import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillField, launchApp, listCodes, openRoute, tapText } from './support/phone-app';

test('a new owner signs up, creates a store, adds a product, sells it and syncs', async () => {
  const contact = `${randomUUID()}@example.test`;
  await launchApp('Bienvenue');
  await tapText('Créer un compte');
  await fillField('Votre nom', 'Moussa Traoré');
  await fillField('Téléphone ou e-mail', contact);
  await fillField('Mot de passe', 'mangue-verte-77');
  await tapText('Recevoir mon code');
  await screen.findByText('Votre code');
  await fillField('Code à 6 chiffres', (await listCodes(contact))[0]);
  await tapText('Continuer');
  await tapText('C’est noté');
  await fillField('Nom de la boutique', 'Chez Moussa');
  await tapText('Créer la boutique');
  await tapText('Nouvelle vente');
  await tapText('Ajouter un produit');
  await fillField('Nom du produit', 'Huile');
  await fillField('Prix de vente', '1 180');
  await tapText('Enregistrer');
  await tapText('Encaisser');

  await tapText('Valider la vente');

  await screen.findByText('Vente enregistrée');
  expect(await screen.findByLabelText('Dont TVA 18 % 180 F')).toBeOnTheScreen();
  openRoute('/');
  expect(await screen.findByText('Synchronisé')).toBeOnTheScreen();
});
