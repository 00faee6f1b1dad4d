export { CrashScreen as ErrorBoundary } from '../src/navigation/crash-screen';
export { RootLayout as default } from '../src/navigation/root-layout';
