import type { ReactNode } from 'react';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Row } from './layout/Row';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

export function ValueRow({ label, value, color, isTotal }: ValueRowProps): ReactNode {
  return (
    <Row>
      <AppText grow variant={isTotal ? 'subtitle' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'title' : 'body'} color={color}>
        {value}
      </AppText>
    </Row>
  );
}
