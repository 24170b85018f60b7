export { WeekDraftScreen as default } from '@/components/meals/planner/WeekDraftScreen';
