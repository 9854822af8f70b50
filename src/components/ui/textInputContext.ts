import { createContext, type ComponentProps, type ComponentType } from 'react';
import { TextInput } from 'react-native';

export type TextInputProps = ComponentProps<typeof TextInput>;

/** The input that TextField renders. A sheet provides its own, which moves it with the keyboard. */
export const TextInputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: TextInput,
});
