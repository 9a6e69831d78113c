export { ReviewCountScreen as default } from '@/components/stock/review-count-screen';
