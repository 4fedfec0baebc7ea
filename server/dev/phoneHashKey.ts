export const DEVELOPMENT_PHONE_HASH_KEY = 'development-only-phone-hash-key-0000';
