export { AppWithTestLogins } from './AppWithTestLogins';
