export { CreateCustomerScreen as default } from '@/components/customers/create-customer-screen';
