import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useStrings } from './useLanguage';
import { commonStrings } from '../i18n/strings/common';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, placeholder, query, onChange }: SearchFieldProps): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={<Icon source={Search} color="textSecondary" />}
      trailing={
        query !== '' && (
          <IconButton
            label={strings.clearText}
            icon={X}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
