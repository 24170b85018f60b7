export { EquipmentSettings as default } from '@/components/account/settings/EquipmentSettings';
