export { EditFoodScreen as default } from '@/components/food/library/EditFoodScreen';
