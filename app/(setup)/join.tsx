export { JoinStoreScreen as default } from '@/src/features/auth/components/JoinStoreScreen';
