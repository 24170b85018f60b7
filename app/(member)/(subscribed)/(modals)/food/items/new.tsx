export { NewFoodScreen as default } from '@/components/food/library/NewFoodScreen';
