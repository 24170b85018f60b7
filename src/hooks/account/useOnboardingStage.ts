import { useRecords } from '../useRecords';

export function useOnboardingStage(): 'profile' | 'complete' {
  return useRecords('profiles').length > 0 ? 'complete' : 'profile';
}
