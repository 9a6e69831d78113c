export { SetAsideScreen as default } from '@/components/sales/set-aside-screen';
