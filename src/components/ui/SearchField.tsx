import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'ref' | 'autoFocus'> {
  value: string;
  onChangeText(text: string): void;
  /** Takes the place of the Clear button while the field is empty. */
  emptyAction?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChangeText,
  emptyAction,
  ...props
}: SearchFieldProps) {
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      size={20}
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      label={label}
      isLabelHidden
      appearance="search"
      role="searchbox"
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" />}
      trailing={value === '' ? emptyAction : clearButton}
    />
  );
}
