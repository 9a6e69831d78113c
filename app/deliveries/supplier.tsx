export { SelectSupplierScreen as default } from '@/components/purchasing/suppliers-screen';
