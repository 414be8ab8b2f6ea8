import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { selectLanguage } from './languageSelectors';
import { updateSettings } from './preferencesSlice';

test('does not reload for a language of the same direction', async () => {
  const { store, services } = await launchStore();

  store.dispatch(updateSettings({ language: 'de' }));
  await flushAsyncWork();

  expect(services.system.reloadCount).toBe(0);
});

test('reloads into a right-to-left layout with Arabic stored', async () => {
  const { store, services } = await launchStore();

  store.dispatch(updateSettings({ language: 'ar' }));
  await flushAsyncWork();

  const relaunched = await launchStore({ services });
  expect([selectLanguage(relaunched.store.getState()), services.system.isRtl()]).toEqual(['ar', true]);
});

test('reloads only once when the reload does not change the direction', async () => {
  const { store, services } = await launchStore();
  store.dispatch(updateSettings({ language: 'ar' }));
  await flushAsyncWork();
  services.system.isLaidOutRtl = false;

  await launchStore({ services });

  expect(services.system.reloadCount).toBe(1);
});

test('does not reload while the language cannot be stored', async () => {
  const { store, services } = await launchStore();
  services.faults.failCalls(({ operation }) => operation === 'setItem');

  store.dispatch(updateSettings({ language: 'ar' }));
  await flushAsyncWork();

  expect(services.system.reloadCount).toBe(0);
});
