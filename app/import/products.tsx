export { ImportProductsScreen as default } from '@/components/import/import-screen';
