export { SalesScreen as default } from '@/components/sales/sales-screen';
