import { CREDITS } from '@/pages/about/model/credits';

import { dependencies } from '../../package.json';

test('About credits every third-party dependency of the app', () => {
  const expectedPackages = Object.keys(dependencies).filter(
    (name) => !name.startsWith('expo-') && !name.startsWith('@tamarindo/'),
  );

  expect(CREDITS.flatMap(({ packages }) => packages).sort()).toEqual(expectedPackages.sort());
});
