export { CountsScreen as default } from '@/components/stock/counts-screen';
