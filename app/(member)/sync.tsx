export { SyncStatusScreen as default } from '@/components/account/sync/SyncStatusScreen';
