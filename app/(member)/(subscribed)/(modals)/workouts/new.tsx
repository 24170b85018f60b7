export { NewWorkoutScreen as default } from '@/components/training/NewWorkoutScreen';
