export { ImportCustomersScreen as default } from '@/components/import/import-screen';
