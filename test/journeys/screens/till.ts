export async function fillCart(device, productNames) {
  await device.openTab('Home');
  await device.tapButton('New sale');
  for (const name of productNames) await device.tapRow(name);
}

export async function openCheckout(device, productNames) {
  await fillCart(device, productNames);
  await device.tapButton('Pay');
}

export async function confirmSale(device) {
  await device.tapButton('Confirm sale');
  await device.expectText('Sale saved');
}

export async function leaveReceipt(device) {
  await device.tapButton('New sale');
  await device.getButton('Pay').waitFor();
  await device.tapButton('Back');
}

export async function sellForCash(device, productNames) {
  await openCheckout(device, productNames);
  await confirmSale(device);
  await leaveReceipt(device);
}

export async function submitCartDiscount(device, type, value) {
  await device.tapRow('Cart discount');
  await device.chooseOption(type);
  await device.fillField('Discount', value);
  await device.tapButton('Apply');
}

export async function attachNewCustomer(device, name) {
  await device.tapRow('Choose a customer');
  await device.tapButton('New customer');
  await device.fillField('Name', name);
  await device.tapButton('Save');
}
