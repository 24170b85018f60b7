export { GoalChatScreen as default } from '@/components/plan/GoalChatScreen';
