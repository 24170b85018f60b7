export { HealthSourcesScreen as default } from '@/components/body/health/HealthSourcesScreen';
