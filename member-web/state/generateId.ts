import { formatUuid, UUID_RANDOM_BYTE_COUNT } from '@/common/uuid';

export function generateId(): string {
  return formatUuid(crypto.getRandomValues(new Uint8Array(UUID_RANDOM_BYTE_COUNT)));
}
