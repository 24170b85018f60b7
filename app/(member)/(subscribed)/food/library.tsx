export { FoodLibraryScreen as default } from '@/components/food/library/FoodLibraryScreen';
