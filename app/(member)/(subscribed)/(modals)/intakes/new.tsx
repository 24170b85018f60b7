export { NewIntakeScreen as default } from '@/components/intakes/form/NewIntakeScreen';
