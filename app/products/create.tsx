export { CreateProductScreen as default } from '@/components/products/create-product-screen';
