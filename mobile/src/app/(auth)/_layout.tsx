export { GuestLayout as default } from '@/pages/layouts/ui/guest-layout';

export const unstable_settings = { anchor: 'sign-in' };
