export { App as AppWithTestLogins } from '@pinecap/mobile/app';
