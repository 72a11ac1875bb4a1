export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** A deep link opens on top of the tabs, so Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };
