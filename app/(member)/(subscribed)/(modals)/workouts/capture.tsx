export { WorkoutCaptureScreen as default } from '@/components/training/capture/WorkoutCaptureScreen';
