export { ScoreScreen as default } from '@/components/body/score/ScoreScreen';
