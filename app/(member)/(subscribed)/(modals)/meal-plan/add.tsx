export { AddToPlanScreen as default } from '@/components/meals/planner/AddToPlanScreen';
