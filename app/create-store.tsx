export { CreateStoreScreen as default } from '@/components/account/create-store-screen';
