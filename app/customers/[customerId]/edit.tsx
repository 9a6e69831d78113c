export { EditCustomerScreen as default } from '@/components/customers/edit-customer-screen';
