import { getRandomValues } from 'expo-crypto';
import { formatUuid, UUID_RANDOM_BYTE_COUNT } from '@/common/uuid';

export function generateId(): string {
  return formatUuid(getRandomValues(new Uint8Array(UUID_RANDOM_BYTE_COUNT)));
}
