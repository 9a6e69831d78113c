export { SuppliersScreen as default } from '@/components/purchasing/suppliers-screen';
