import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { deleteCustomer } from '@/services/customers/customer-commands';
import { findCustomer, listCustomers } from '@/services/customers/customer-queries';

import { addCustomer, addProduct, sellProduct } from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';

test.each(['aissatou', 'BÂ aïs', '77 123', '00221 77 123 45 67'])(
  'searching "%s" finds the customer',
  async (search) => {
    const device = await createOwnerDevice();
    await addCustomer(device, { name: 'Aïssatou Bâ', phone: '+221771234567' });
    await addCustomer(device, { name: 'Kofi', phone: '+233241111111' });

    expect(await listCustomers(device.context, { search }, ALL_ROWS)).toMatchObject([
      { name: 'Aïssatou Bâ' },
    ]);
  },
);

test('a customer without purchases is deleted on every device', async () => {
  const device = await createOwnerDevice();
  const customerId = await addCustomer(device);
  await device.sync();
  const second = await addDevice(device);

  await deleteCustomer(device.context, customerId);
  await syncDevices(device, second);

  expect(await findCustomer(second.context, customerId)).toBeNull();
});

test.each(['deletion', 'sale'])(
  'a customer deleted while another till sells to them is archived when the %s syncs first',
  async (first) => {
    const office = await createOwnerDevice();
    const customerId = await addCustomer(office);
    const productId = await addProduct(office);
    await office.sync();
    const till = await addDevice(office);
    await deleteCustomer(office.context, customerId);
    await sellProduct(till, productId, 1, { customerId });

    await (first === 'deletion' ? syncDevices(office, till) : syncDevices(till, office));

    expect(await findCustomer(office.context, customerId)).toMatchObject({
      archived: true,
      totalSpent: 1180,
    });
  },
);
