export { WorkoutDraftScreen as default } from '@/components/training/capture/WorkoutDraftScreen';
