import { zodResolver } from '@hookform/resolvers/zod';
import { friendCodeRequestSchema } from '@pinecap/contracts/friends';
import { useHasCamera } from '@pinecap/mobile/entities/photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Button, IconButton, SectionHeader, Text, TextField } from '@pinecap/mobile/shared/ui';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getAddFriendErrorMessage, useAddFriend } from '../model/use-add-friend';

export function AddFriendForm() {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  const hasCamera = useHasCamera();
  const addition = useAddFriend();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(friendCodeRequestSchema),
    defaultValues: { friendCode: '' },
  });
  const { field, fieldState } = useController({ control, name: 'friendCode' });
  const errorMessage = fieldState.error
    ? t('add.malformedCode')
    : addition.error && getAddFriendErrorMessage(addition.error);

  const submitForm = handleSubmit(({ friendCode }) => {
    if (addition.isPending) return;
    Keyboard.dismiss();
    addition.mutate(friendCode, { onSuccess: () => reset() });
  });

  function changeText(text: string) {
    if (addition.isError) addition.reset();
    field.onChange(text);
  }

  return (
    <View style={styles.form}>
      <SectionHeader title={t('add.label')} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('add.label')}
            isLabelHidden
            placeholder={t('add.placeholder')}
            value={field.value}
            onChangeText={changeText}
            onSubmitEditing={() => submitForm()}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            trailing={
              hasCamera && (
                <IconButton
                  icon="qrcode-scan"
                  label={t('scan.title')}
                  onPress={() => navigation.navigate('ScanFriendCode')}
                />
              )
            }
          />
        </View>
        <Button
          label={t('add.submit')}
          isLoading={addition.isPending}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
  button: { minWidth: 78 },
});
