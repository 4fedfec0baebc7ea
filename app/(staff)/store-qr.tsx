export { StoreQrScreen as default } from '@/src/features/storeQr/components/StoreQrScreen';
