import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { Hero } from '@/src/components/Hero';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { useMembership } from '@/src/hooks/useMembership';
import { enqueueVoiceCall, getCallSentence } from '@/src/services/voice/voiceCalls';

const REPEAT_OPTIONS = [1, 2, 3].map((value) => ({ value, label: `${value}×` }));

export function VoiceCallSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const [repeatCount, setRepeatCount] = useState(store.voiceRepeatCount);
  return (
    <Sheet
      title={t('orders.callNumber')}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.done')} onPress={onClose} />
          <Button
            grow={2}
            icon="volume-high"
            label={t('orders.callAgain')}
            onPress={() => enqueueVoiceCall(order.number, repeatCount)}
          />
        </>
      }
    >
      <Hero>
        <Icon name="volume-high" size={32} color="onFilled" />
        <AppText variant="display" color="onFilled" style={styles.number}>
          {formatOrderNumber(order.number)}
        </AppText>
        <AppText color="onFilled" align="center">
          “{getCallSentence(order.number)}”
        </AppText>
      </Hero>
      <Row>
        <AppText grow variant="bodyStrong">
          {t('orders.repeat')}
        </AppText>
        <Chips options={REPEAT_OPTIONS} value={repeatCount} onChange={setRepeatCount} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 72, lineHeight: 84, fontWeight: '900' } });
