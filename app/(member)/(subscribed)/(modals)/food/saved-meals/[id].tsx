export { EditSavedMealScreen as default } from '@/components/food/library/SavedMealScreen';
