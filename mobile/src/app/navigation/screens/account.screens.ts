import { CreditsScreen, PrivacyScreen, TermsScreen } from '@pinecap/mobile/screens/about';
import { ChangeNameScreen } from '@pinecap/mobile/screens/change-name';
import { RecoveryCodeScreen } from '@pinecap/mobile/screens/recovery-code';
import { SettingsScreen } from '@pinecap/mobile/screens/settings';

export const accountScreens = {
  Settings: SettingsScreen,
  ChangeName: ChangeNameScreen,
  RecoveryCode: RecoveryCodeScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  Credits: CreditsScreen,
};
