import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="close-circle" label={t('common.clear')} onPress={() => props.onChangeText('')} />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
