export { EditSupplierScreen as default } from '@/components/purchasing/supplier-form-screens';
