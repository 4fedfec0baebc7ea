import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { Column } from './Column';

export const TWO_COLUMN_MAX_WIDTH = 1120;

/** Two stacks of cards: side by side in the wide layout, and otherwise one after the other. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap="md" style={isWide && { flexDirection: 'row' }}>
      <Column gap="md" grow={isWide}>
        {first}
      </Column>
      <Column gap="md" grow={isWide}>
        {second}
      </Column>
    </Column>
  );
}
