export function getSaleRows(device) {
  return device.page.getByRole('button').filter({ hasText: /[A-Z]{3}-\d{4}/ });
}

/** `index` 0 is the newest sale. */
export async function openSale(device, index = 0) {
  await device.openTab('Sales');
  await getSaleRows(device).nth(index).click();
}

export async function openNotSynced(device) {
  await device.openTab('Sales');
  await device.chooseOption(/^Not synced/);
}
