import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Search } from 'react-native-feather/icons/Search';
import { X } from 'react-native-feather/icons/X';
import { spacing } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** The length from which a list shows a search field. */
export const MIN_SEARCHABLE_ITEM_COUNT = 9;

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label="Clear search"
              color="textMuted"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -spacing.md },
});
