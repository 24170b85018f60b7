export { MealVoiceScreen as default } from '@/components/food/capture/MealVoiceScreen';
