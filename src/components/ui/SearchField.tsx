import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the field's label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
