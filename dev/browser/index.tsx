import '@expo/metro-runtime';
import { App } from '@pinecap/mobile/app';
import { TextScaleContext } from '@pinecap/mobile/shared/theme';
import { registerRootComponent } from 'expo';
import { AppWithTestLogins } from '../fakes/app/test-logins';
import { createBrowserServices } from './services';

// Browser tests serve one build and name their server in local storage.
const apiUrl =
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
const services = createBrowserServices(apiUrl);

const query = new URLSearchParams(window.location.search);
const RootApp = query.get('testLogins') === 'off' ? App : AppWithTestLogins;

// The app is laid out for a phone, also in a wide window.
Object.assign(document.body.style, { maxWidth: '430px', margin: '0 auto', background: '#F0E5D3' });

registerRootComponent(() => (
  <TextScaleContext value={Number(query.get('fontScale') ?? 1)}>
    <RootApp services={services} />
  </TextScaleContext>
));
