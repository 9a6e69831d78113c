import { expect } from '@playwright/test';

export async function addProduct(device, { name = 'Oil 1 L', price = 1180, stock = 10, fields = {} } = {}) {
  await device.openTab('Home');
  await device.tapButton('New product');
  await device.fillField('Product name', name);
  await device.fillField('Sale price', price);
  await device.fillField('Opening stock', stock);
  for (const [label, value] of Object.entries(fields)) await device.fillField(label, value);
  await device.tapButton('Save');
  await device.expectText('Hello');
}

export async function expectStock(device, name, quantity) {
  await device.openTab('Stock');
  const row = device.page.getByRole('button').filter({ hasText: name });
  await expect(row.getByText(`Stock ${quantity}`, { exact: true })).toBeVisible();
}
