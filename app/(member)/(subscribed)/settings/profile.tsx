export { ProfileSettings as default } from '@/components/account/settings/ProfileSettings';
