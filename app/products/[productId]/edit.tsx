export { EditProductScreen as default } from '@/components/products/edit-product-screen';
