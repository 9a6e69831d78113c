import { expect, test } from 'vitest';

import { createSeededRandom } from '@/dev/seeded-random';
import { sumMetric } from '@/domain/figures';
import { sumValues } from '@/domain/money';
import { sumPayments } from '@/domain/payments';
import { listDays, shiftDay } from '@/domain/periods';
import { selectRecords } from '@/lib/database/record-tables';
import { refundExcesses, saleReturns, sales, saleVoids } from '@/lib/database/schema/sales';
import { ALL_ROWS } from '@/lib/database/search';
import { carryOverDebt, takeRepayment } from '@/services/credit/credit-commands';
import { listStatement } from '@/services/credit/statement';
import { listMetricSums } from '@/services/reports/figures';
import { getToday } from '@/services/store/store-time';

import {
  addCustomer,
  addProduct,
  EXACT_CASH,
  getDebt,
  listAllSales,
  ON_ACCOUNT,
  returnUnits,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, HOUR_MS } from '../support/test-server';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 120;

/** Two phones trade, mostly offline, and then sync. `log` is what happened at the counter. */
async function tradeAtRandom(seed) {
  const random = createSeededRandom(seed);
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { salePrice: 335, stock: 1000 });
  const customer = { id: await addCustomer(first), name: 'Fatou Sow' };
  await first.sync();
  const devices = [first, await addDevice(first)];
  const log = { moneyTaken: 0 };
  const sumMoney = (payments) => sumPayments(payments) - sumPayments(payments, 'account');
  const drawRecentSale = async (device) =>
    (await listAllSales(device)).filter(({ status }) => status === 'completed')[random.drawInteger(0, 2)];

  async function sell(device) {
    const payment = random.drawItem([
      EXACT_CASH,
      ON_ACCOUNT,
      { ...ON_ACCOUNT, parts: [{ method: 'card', amount: 200 }] },
      { method: 'cash', tendered: 2000, changeKept: 25 },
    ]);
    const sale = await sellProduct(device, productId, random.drawInteger(1, 3), {
      payment,
      customerId: customer.id,
      customerName: customer.name,
      cartDiscountType: 'pct',
      cartDiscountValue: 7,
    });
    log.moneyTaken += sale.tendered - sale.change + sale.changeKept;
  }
  async function takeReturn(device) {
    const sale = await drawRecentSale(device);
    if (!sale || sale.returnedTotal >= sale.total - 2) return;
    log.moneyTaken -= sumMoney(
      (
        await returnUnits(device, sale.id, 1, {
          means: random.drawItem([null, { method: 'cash' }, { method: 'account' }]),
        })
      ).refunds,
    );
  }
  async function takeVoid(device) {
    const sale = await drawRecentSale(device);
    if (!sale) return;
    await voidWithReason(device, sale.id);
    log.moneyTaken -= sumMoney(
      (await selectRecords(device.context.database, 'saleVoid', [sale.id]))[0].refunds,
    );
  }
  async function repay(device) {
    await takeRepayment(device.context, customer, { method: 'cash', amount: 150 });
    log.moneyTaken += 150;
  }
  const carryOver = (device) => carryOverDebt(device.context, customer, { amount: 900, note: null });
  const actions = [
    sell,
    sell,
    takeReturn,
    takeReturn,
    takeReturn,
    takeVoid,
    repay,
    carryOver,
    () => syncDevices(...devices),
    () => advanceTime(9 * HOUR_MS),
  ];

  for (let step = 0; step < STEP_COUNT; step += 1) await random.drawItem(actions)(random.drawItem(devices));
  await syncDevices(...devices);
  const selectAll = (table) => devices[1].context.database.orm.select().from(table);
  const [saleRows, voids, returns, excesses] = await Promise.all(
    [sales, saleVoids, saleReturns, refundExcesses].map(selectAll),
  );
  return { device: devices[1], customer, log, saleRows, voids, returns, excesses };
}

function sumTotals(records) {
  return sumValues(records.map((record) => record.total ?? sumPayments(record.refunds)));
}

test.each(SEEDS)('a balance equals its entries (seed %i)', async (seed) => {
  const { device, customer } = await tradeAtRandom(seed);

  const entries = await listStatement(device.context, customer.id, ALL_ROWS);

  expect(await getDebt(device, customer.id)).toBe(sumValues(entries.map(({ delta }) => delta)));
});

test.each(SEEDS)('refunds less the flagged excess never exceed what was paid (seed %i)', async (seed) => {
  const { saleRows, voids, returns, excesses } = await tradeAtRandom(seed);

  expect(excesses).not.toEqual([]);
  for (const sale of saleRows) {
    expect(
      sumPayments(
        [...voids, ...returns]
          .filter((record) => record.sale.id === sale.id)
          .flatMap(({ refunds }) => refunds),
      ),
    ).toBeLessThanOrEqual(sale.total);
  }
});

test.each(SEEDS)(
  'each day, sales − voids − returns = money + change in debt − carried over + excess (seed %i)',
  async (seed) => {
    const { device, log, saleRows, voids, returns, excesses } = await tradeAtRandom(seed);
    const lastDay = await getToday(device.context);
    const range = { firstDay: shiftDay(lastDay, -15), lastDay };

    for (const day of listDays(range)) {
      const sumDay = (records) => sumTotals(records.filter(({ businessDay }) => businessDay === day));
      const sums = await listMetricSums(device.context, { firstDay: day, lastDay: day });

      expect(
        sumMetric(sums, 'money') +
          sumMetric(sums, 'debt_change') -
          sumMetric(sums, 'carried_over') +
          sumDay(excesses),
      ).toBe(sumDay(saleRows) - sumDay(voids) - sumDay(returns));
    }
    expect(sumMetric(await listMetricSums(device.context, range), 'money')).toBe(log.moneyTaken);
  },
);
