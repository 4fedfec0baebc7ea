export { NotFoundScreen as default } from '@/src/features/navigation/components/NotFoundScreen';
