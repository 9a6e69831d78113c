export { SelectCustomerScreen as default } from '@/components/till/select-customer-screen';
