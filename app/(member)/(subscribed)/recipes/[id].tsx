export { RecipeScreen as default } from '@/components/meals/recipes/RecipeScreen';
