export { CashUpsScreen as default } from '@/components/cash/cash-ups-screen';
