export { GroceriesScreen as default } from '@/components/meals/groceries/GroceriesScreen';
