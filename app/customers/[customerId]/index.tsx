export { CustomerDetailScreen as default } from '@/components/customers/customer-detail-screen';
