import type { Credentials } from '@pinecap/contracts/accounts';
import { App } from '@pinecap/mobile/app';
import type { AppServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { showToast, Touchable } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { loadLogins, type Logins, storeLogin } from './login-store';
import { LoginDialog } from './LoginDialog';

/** The app, with a handle in the right page margin that switches between accounts. */
export function AppWithTestLogins({ services }: { services: AppServices }) {
  const styles = useStyles();
  const [startCount, setStartCount] = useState(0);
  const [logins, setLogins] = useState<Logins | null>(null);

  function openDialog() {
    loadLogins(services).then(setLogins, () =>
      showToast('Test logins need the dev server', 'error'),
    );
  }

  async function switchLogin(login: Credentials | null) {
    await storeLogin(services, login);
    setLogins(null);
    setStartCount(startCount + 1);
  }

  return (
    <View style={styles.root}>
      <App key={startCount} services={services} />
      <Touchable aria-label="Test logins" onPress={openDialog} style={styles.handle}>
        <View style={styles.indicator} />
      </Touchable>
      {logins && (
        <LoginDialog logins={logins} onSelect={switchLogin} onClose={() => setLogins(null)} />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: spacing.page,
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  indicator: {
    width: 5,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.highlight,
    opacity: 0.6,
  },
}));
