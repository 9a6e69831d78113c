export { DeleteStoreScreen as default } from '@/components/settings/delete-store-screen';
