export { FoodEntryScreen as default } from '@/components/food/log/FoodEntryScreen';
