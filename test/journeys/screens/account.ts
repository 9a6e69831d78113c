import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export const PASSWORD = 'mangue-verte-77';

export async function readLatestCode(contact) {
  const response = await fetch(`${process.env.JOURNEY_INBOX_URL}/messages?to=${encodeURIComponent(contact)}`);
  return (await response.json())[0].code;
}

export async function enterCode(device, contact) {
  await expect(device.getField('6-digit code')).toBeVisible();
  await device.fillField('6-digit code', await readLatestCode(contact));
  await device.tapButton('Continue');
}

export function generateContact() {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

export async function submitSignUp(device, contact = generateContact()) {
  await device.tapButton('Create an account');
  await device.fillField('Your name', 'Awa Diop');
  await device.fillField('Phone or e-mail', contact);
  await device.fillField('Password', PASSWORD);
  await device.tapButton('Get my code');
  return contact;
}

export async function signUp(device) {
  const contact = await submitSignUp(device);
  await enterCode(device, contact);
  await device.tapButton('It is written down');
  return contact;
}

export async function createStore(device) {
  await device.fillField('Store name', 'Boutique Awa');
  await device.tapButton('Create store');
  await device.expectText('Hello Awa');
}

export async function signIn(device, contact) {
  await device.fillField('Phone or e-mail', contact);
  await device.fillField('Password', PASSWORD);
  await device.tapButton('Sign in');
  await enterCode(device, contact);
  await device.expectText('Hello');
}
