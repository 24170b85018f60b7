export { DisplaySettings as default } from '@/components/account/settings/DisplaySettings';
