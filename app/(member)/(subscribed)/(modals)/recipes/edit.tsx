export { EditRecipeScreen as default } from '@/components/meals/editor/EditRecipeScreen';
