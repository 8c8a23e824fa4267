import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { IconButton } from '../primitives/IconButton';
import { TextField, type TextFieldProps } from '../primitives/TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
