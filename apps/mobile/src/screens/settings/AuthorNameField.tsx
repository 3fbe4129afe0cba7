import { MAX_NAME_LENGTH } from '@offline-mapper/core/model/name.ts';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../ui/TextField.tsx';

type AuthorNameFieldProps = Pick<
  TextInputProps,
  'value' | 'placeholder' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'
>;

export function AuthorNameField(props: AuthorNameFieldProps): ReactNode {
  return (
    <TextField
      label="Your name · Optional"
      placeholder="A person or a crew"
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
