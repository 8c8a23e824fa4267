import type { Credentials } from '@pinecap/contracts/accounts';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Button, ButtonRow, RadioRow, Text } from '@pinecap/mobile/shared/ui';
import { Modal, ScrollView, View } from 'react-native';
import type { Logins } from './login-store';

interface LoginDialogProps {
  logins: Logins;
  onSelect: (login: Credentials | null) => void;
  onClose: () => void;
}

export function LoginDialog({
  logins: { testLogins, ownLogin, currentToken },
  onSelect,
  onClose,
}: LoginDialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" aria-label="Test logins" onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            Test logins
          </Text>
          {(ownLogin ? [ownLogin, ...testLogins] : testLogins).map((login) => (
            <RadioRow
              key={login.token}
              title={login.account.name}
              subtitle={
                login === ownLogin ? 'Your own account' : `Code ${login.account.friendCode}`
              }
              isSelected={login.token === currentToken}
              onSelect={() => onSelect(login)}
            />
          ))}
          <ButtonRow>
            <Button variant="secondary" label="New account" onPress={() => onSelect(null)} />
            <Button variant="neutral" label="Close" onPress={onClose} />
          </ButtonRow>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.page,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
