export { CreateStoreScreen as default } from '@/src/features/store/components/wizard/CreateStoreScreen';
