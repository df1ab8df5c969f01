import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { LIMITS } from '@milestones/protocol/limits';
import { Field } from './field';
import { IconButton } from './icon-button';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  compact?: boolean;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Field
      {...props}
      icon={Search}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      maxLength={LIMITS.nameLength}
      trailing={
        props.value !== '' && <IconButton icon={X} label="Clear" onPress={() => props.onChangeText('')} />
      }
    />
  );
}
