export { FoodReviewScreen as default } from '@/components/food/review/FoodReviewScreen';
