export { RecipeLibraryScreen as default } from '@/components/meals/recipes/RecipeLibraryScreen';
