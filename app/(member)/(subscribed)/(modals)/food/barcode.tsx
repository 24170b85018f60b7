export { BarcodeScreen as default } from '@/components/food/capture/BarcodeScreen';
