export { CreateSupplierScreen as default } from '@/components/purchasing/supplier-form-screens';
