export { CommonGoodsScreen as default } from '@/components/import/common-goods-screen';
