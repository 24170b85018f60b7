export { TargetSettings as default } from '@/components/account/settings/TargetSettings';
