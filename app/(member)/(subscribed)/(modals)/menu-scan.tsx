export { MenuScanScreen as default } from '@/components/meals/menu/MenuScanScreen';
