import { writeSync } from 'node:fs';

import { createNodeCapabilities } from '@/dev/node/capabilities';
import { openActiveStore } from '@/dev/node/sign-in';
import { addProduct, EMPTY_CART } from '@/domain/cart';
import { generateId } from '@/lib/random';
import { openDevice } from '@/services/device';
import { findProduct } from '@/services/products/product-queries';
import { confirmSale } from '@/services/sales/confirm-sale';

/** Prints the id of each sale once it is confirmed. */
async function main({ directory, secrets, productId }) {
  const capabilities = createNodeCapabilities(directory, '');
  for (const [name, value] of secrets) await capabilities.secrets.setSecret(name, value);
  const context = await openActiveStore(await openDevice(capabilities));
  const cart = addProduct(EMPTY_CART, await findProduct(context, productId));
  for (;;) {
    const saleId = generateId(context);
    await confirmSale(context, { saleId, currency: 'XOF', cart }, { method: 'cash', tendered: null });
    writeSync(process.stdout.fd, `${saleId}\n`);
  }
}

void main(JSON.parse(process.argv[2]));
