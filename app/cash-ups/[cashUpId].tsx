export { CashUpScreen as default } from '@/components/cash/cash-up-screen';
