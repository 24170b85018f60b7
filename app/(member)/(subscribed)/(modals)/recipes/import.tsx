export { ImportRecipeScreen as default } from '@/components/meals/editor/ImportRecipeScreen';
