export { NewSavedMealScreen as default } from '@/components/food/library/SavedMealScreen';
