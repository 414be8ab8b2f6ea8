import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/app/App';
import type { Services } from '../src/app/Services';
import { createPreviewServices } from './preview/createPreviewServices';
import { DesktopFrame } from './preview/DesktopFrame';

const MAX_PHONE_WIDTH = 600;

/** A static import of react-native-pager-view would fail the web bundle, so the phone's services load lazily. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return createPreviewServices();
  return (await import('./createPhoneServices')).createPhoneServices();
}

function DevApp({ services }: { services: Promise<Services> }) {
  return <App services={use(services)} />;
}

if (Platform.OS === 'web' && window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(DesktopFrame);
} else {
  const services = loadServices();
  registerRootComponent(() => (
    <Suspense>
      <DevApp services={services} />
    </Suspense>
  ));
}
