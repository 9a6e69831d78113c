import type { en } from '@/locales/en/translation';
import account from '@/locales/fr/account.json';
import activity from '@/locales/fr/activity.json';
import alerts from '@/locales/fr/alerts.json';
import cash from '@/locales/fr/cash.json';
import common from '@/locales/fr/common.json';
import countries from '@/locales/fr/countries.json';
import counts from '@/locales/fr/counts.json';
import credit from '@/locales/fr/credit.json';
import currencies from '@/locales/fr/currencies.json';
import customers from '@/locales/fr/customers.json';
import deliveries from '@/locales/fr/deliveries.json';
import errors from '@/locales/fr/errors.json';
import expenses from '@/locales/fr/expenses.json';
import figures from '@/locales/fr/figures.json';
import fullExport from '@/locales/fr/fullExport.json';
import goods from '@/locales/fr/goods.json';
import home from '@/locales/fr/home.json';
import imports from '@/locales/fr/imports.json';
import lock from '@/locales/fr/lock.json';
import packs from '@/locales/fr/packs.json';
import payments from '@/locales/fr/payments.json';
import periods from '@/locales/fr/periods.json';
import products from '@/locales/fr/products.json';
import receipt from '@/locales/fr/receipt.json';
import reports from '@/locales/fr/reports.json';
import returns from '@/locales/fr/returns.json';
import sales from '@/locales/fr/sales.json';
import scanner from '@/locales/fr/scanner.json';
import security from '@/locales/fr/security.json';
import setAside from '@/locales/fr/setAside.json';
import settings from '@/locales/fr/settings.json';
import stock from '@/locales/fr/stock.json';
import suppliers from '@/locales/fr/suppliers.json';
import sync from '@/locales/fr/sync.json';
import tabs from '@/locales/fr/tabs.json';
import team from '@/locales/fr/team.json';
import till from '@/locales/fr/till.json';
import validation from '@/locales/fr/validation.json';

export const fr: typeof en = {
  account,
  activity,
  alerts,
  cash,
  common,
  countries,
  counts,
  credit,
  currencies,
  customers,
  deliveries,
  errors,
  expenses,
  figures,
  fullExport,
  goods,
  home,
  imports,
  lock,
  packs,
  payments,
  periods,
  products,
  receipt,
  reports,
  returns,
  sales,
  scanner,
  security,
  setAside,
  settings,
  stock,
  suppliers,
  sync,
  tabs,
  team,
  till,
  validation,
};
