export { CrashScreen as ErrorBoundary } from '@/pages/crash/ui/crash-screen';
export { RootLayout as default } from '@/pages/layouts/ui/root-layout';
