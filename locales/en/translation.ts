import account from '@/locales/en/account.json';
import activity from '@/locales/en/activity.json';
import alerts from '@/locales/en/alerts.json';
import cash from '@/locales/en/cash.json';
import common from '@/locales/en/common.json';
import countries from '@/locales/en/countries.json';
import counts from '@/locales/en/counts.json';
import credit from '@/locales/en/credit.json';
import currencies from '@/locales/en/currencies.json';
import customers from '@/locales/en/customers.json';
import deliveries from '@/locales/en/deliveries.json';
import errors from '@/locales/en/errors.json';
import expenses from '@/locales/en/expenses.json';
import figures from '@/locales/en/figures.json';
import fullExport from '@/locales/en/fullExport.json';
import goods from '@/locales/en/goods.json';
import home from '@/locales/en/home.json';
import imports from '@/locales/en/imports.json';
import lock from '@/locales/en/lock.json';
import packs from '@/locales/en/packs.json';
import payments from '@/locales/en/payments.json';
import periods from '@/locales/en/periods.json';
import products from '@/locales/en/products.json';
import receipt from '@/locales/en/receipt.json';
import reports from '@/locales/en/reports.json';
import returns from '@/locales/en/returns.json';
import sales from '@/locales/en/sales.json';
import scanner from '@/locales/en/scanner.json';
import security from '@/locales/en/security.json';
import setAside from '@/locales/en/setAside.json';
import settings from '@/locales/en/settings.json';
import stock from '@/locales/en/stock.json';
import suppliers from '@/locales/en/suppliers.json';
import sync from '@/locales/en/sync.json';
import tabs from '@/locales/en/tabs.json';
import team from '@/locales/en/team.json';
import till from '@/locales/en/till.json';
import validation from '@/locales/en/validation.json';

export const en = {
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
