import type {ComponentProps} from 'react';
import {PillField} from './PillField';

type NameFieldProps = Pick<
  ComponentProps<typeof PillField>,
  'value' | 'onChangeText' | 'error'
>;

export const NameField = (field: NameFieldProps) => (
  <PillField
    {...field}
    label="Name"
    placeholder="What your partner calls you"
    counter="displayName"
    autoCapitalize="words"
    autoCorrect={false}
    textContentType="givenName"
    returnKeyType="done"
  />
);
