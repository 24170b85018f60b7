export { ReminderSettings as default } from '@/components/account/settings/ReminderSettings';
