import { groupItems } from '@/domain/collections';
import type { CurrencyCode } from '@/domain/currencies';
import type { CustomerFields } from '@/domain/records/customer';
import { pickChangedFields } from '@/domain/sync/field-merge';
import { foldText } from '@/domain/text';
import type { ImportedCustomer } from '@/lib/import/customer-rows';
import { mapRows, RowError, type AddWarning, type RowProblem } from '@/lib/import/row-problem';
import type { CustomerDetail } from '@/services/customers/customer-queries';
import type { PlannedRow } from '@/services/import/import-plan';
import type { ChangeDraft } from '@/services/records/commit-changes';

export type ExistingCustomer = CustomerDetail & { hasDebtHistory: boolean; hasPointsHistory: boolean };

export type CustomerPlanSetting = {
  existingCustomers: ExistingCustomer[];
  currency: CurrencyCode;
  mayChangeBalances: boolean;
  generateRecordId: () => string;
};

/** A file is older than the entries made since, so it sets only a balance that has never moved. */
function planBalances(
  imported: ImportedCustomer,
  customer: ExistingCustomer | undefined,
  id: string,
  currency: CurrencyCode,
  addWarning: AddWarning,
): ChangeDraft[] {
  const { debt, creditLimit, archived } = imported;
  if (customer?.hasDebtHistory && debt !== undefined && debt !== customer.debt)
    addWarning('balance_kept', 'debt');
  if (customer?.hasPointsHistory && imported.points !== undefined && imported.points !== customer.points)
    addWarning('balance_kept', 'points');
  const debtDelta = customer?.hasDebtHistory ? 0 : (debt ?? 0);
  const points = customer?.hasPointsHistory ? 0 : (imported.points ?? 0);

  const drafts: ChangeDraft[] = [];
  if (debtDelta !== 0 || points !== 0)
    drafts.push({
      kind: 'carry_over_balance',
      data: { customerId: id, customerName: imported.fields.name, currency, debtDelta, points, note: null },
    });
  if (creditLimit !== undefined && creditLimit !== customer?.creditLimit)
    drafts.push({ kind: 'set_credit_limit', data: { id, fields: { creditLimit } } });
  if (archived !== undefined && archived !== (customer?.archived ?? false))
    drafts.push({ kind: 'archive_customer', data: { id, fields: { archived } } });
  return drafts;
}

export function planCustomers(
  rows: ImportedCustomer[],
  { existingCustomers, currency, mayChangeBalances, generateRecordId }: CustomerPlanSetting,
): { results: PlannedRow[]; problems: RowProblem[] } {
  const customersByPhone = new Map(existingCustomers.map((customer) => [customer.phone, customer]));
  const phonesInFile = new Set(rows.map(({ fields }) => fields.phone));
  const unmatchedByName = groupItems(
    existingCustomers.filter(({ phone }) => !phonesInFile.has(phone)),
    ({ name }) => foldText(name),
  );
  const rowsByKey = new Map<string, number>();

  /** Namesakes without a phone are different people, unless their rows are the same throughout. */
  function claimCustomer(
    { row, fields, debt, points }: ImportedCustomer,
    addWarning: AddWarning,
  ): ExistingCustomer | undefined {
    const { phone, note = null } = fields;
    const name = foldText(fields.name);
    const key = phone ?? JSON.stringify([name, note, debt, points]);
    if (rowsByKey.has(key)) throw new RowError('duplicate', phone ? 'phone' : 'name', rowsByKey.get(key));
    if (!phone && rowsByKey.has(`name ${name}`))
      addWarning('same_name', 'name', rowsByKey.get(`name ${name}`));
    rowsByKey.set(key, row).set(`name ${name}`, row);

    if (phone && customersByPhone.has(phone)) return customersByPhone.get(phone);
    const namesakes = unmatchedByName.get(name) ?? [];
    const candidates = namesakes.filter((customer) => !phone || customer.phone === null);
    const customer =
      candidates.find((candidate) => candidate.note === note && candidate.hasDebtHistory === Boolean(debt)) ??
      candidates[0];
    if (customer) namesakes.splice(namesakes.indexOf(customer), 1);
    return customer;
  }

  return mapRows(rows, (imported, addWarning): PlannedRow => {
    const { row, fields } = imported;
    const customer = claimCustomer(imported, addWarning);
    const id = customer?.id ?? generateRecordId();
    const drafts: ChangeDraft[] = [];
    if (customer) {
      const changedFields = pickChangedFields<CustomerFields>(customer, fields);
      if (Object.keys(changedFields).length > 0)
        drafts.push({ kind: 'update_customer', data: { id, fields: changedFields } });
    } else {
      drafts.push({ kind: 'create_customer', id, data: { phone: null, note: null, ...fields } });
    }

    const balanceDrafts = planBalances(imported, customer, id, currency, addWarning);
    if (mayChangeBalances) drafts.push(...balanceDrafts);
    else if (balanceDrafts.length > 0) addWarning('not_permitted', 'debt');
    return {
      row,
      name: fields.name,
      isNew: !customer,
      drafts,
      amount: mayChangeBalances && !customer?.hasDebtHistory ? imported.debt : undefined,
    };
  });
}
