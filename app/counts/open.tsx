export { OpenCountScreen as default } from '@/components/stock/open-count-screen';
