export { AddFoodScreen as default } from '@/components/food/add/AddFoodScreen';
