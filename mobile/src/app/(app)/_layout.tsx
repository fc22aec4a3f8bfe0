export { SignedInLayout as default } from '@/pages/layouts/ui/signed-in-layout';

export const unstable_settings = { anchor: 'index' };
