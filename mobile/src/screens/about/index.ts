export { CreditsScreen, PrivacyScreen, TermsScreen } from './AboutScreens';
