import { use, useState } from 'react';
import { IconButton } from './IconButton';
import { Input, IsInSheetContext, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the field's label. */
  placeholder: string;
  /** In a sheet, only the initial text. */
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText, ...props }: SearchFieldProps) {
  // A sheet's portal delivers `value` one render late. React Native would write that stale text
  // back to the native input on each keystroke, which moves the cursor and drops characters.
  const [typedText, setTypedText] = useState(value);
  const text = use(IsInSheetContext) ? typedText : value;

  function changeText(newText: string) {
    setTypedText(newText);
    onChangeText(newText);
  }

  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={changeText}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            onPress={() => changeText('')}
          />
        )
      }
      {...props}
    />
  );
}
