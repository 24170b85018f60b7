export { FridgeScreen as default } from '@/components/meals/fridge/FridgeScreen';
