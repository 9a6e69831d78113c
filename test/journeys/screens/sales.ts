export function getSaleRows(device) {
  return device.page.getByRole('button').filter({ hasText: /[A-Z]{3}-\d{4}/ });
}

export async function openSale(device, receiptCounter = 1) {
  await device.openTab('Sales');
  await getSaleRows(device)
    .filter({ hasText: `-000${receiptCounter}` })
    .click();
}

export async function openNotSynced(device) {
  await device.openTab('Sales');
  await device.chooseOption(/^Not synced/);
}
