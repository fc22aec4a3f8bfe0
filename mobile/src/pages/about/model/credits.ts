import type { LicenseId } from './license-texts';

export interface Credit {
  name: string;
  license: LicenseId;
  copyrights: string[];
  /** The npm packages that the credit covers. `expo` stands for every `expo-*` package too. */
  packages: string[];
}

/** Third-party work that ships in the app. Names and licences are not translated. */
export const CREDITS: Credit[] = [
  {
    name: 'Fluent Emoji',
    license: 'MIT',
    copyrights: ['Microsoft Corporation', 'LobeHub'],
    packages: ['@lobehub/fluent-emoji-3d'],
  },
  {
    name: 'Nunito',
    license: 'OFL-1.1',
    copyrights: ['2014 The Nunito Project Authors (https://github.com/googlefonts/nunito)'],
    packages: ['@expo-google-fonts/nunito'],
  },
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    copyrights: [
      '2021, Kil Hyung-jin (https://github.com/orioncactus/pretendard), with Reserved Font Name Pretendard',
    ],
    packages: ['pretendard'],
  },
  {
    name: 'Ionicons',
    license: 'MIT',
    copyrights: ['Ionic', '2015 Joel Arvidsson', '2020 650 Industries'],
    packages: ['@expo/vector-icons'],
  },
  {
    name: 'React, React Native',
    license: 'MIT',
    copyrights: ['Meta Platforms, Inc. and affiliates'],
    packages: ['react', 'react-native'],
  },
  {
    name: 'Expo',
    license: 'MIT',
    copyrights: ['2015-present 650 Industries, Inc. (aka Expo)'],
    packages: ['expo', '@expo/metro-runtime'],
  },
  {
    name: 'Async Storage',
    license: 'MIT',
    copyrights: ['2015-present, Facebook, Inc.'],
    packages: ['@react-native-async-storage/async-storage'],
  },
  {
    name: 'Axios',
    license: 'MIT',
    copyrights: ['2014-present Matt Zabriskie & Collaborators'],
    packages: ['axios'],
  },
  {
    name: 'Bottom Sheet',
    license: 'MIT',
    copyrights: ['2020 Mo Gorhom'],
    packages: ['@gorhom/bottom-sheet'],
  },
  {
    name: 'EventSource Parser',
    license: 'MIT',
    copyrights: ['2026 Espen Hovlandsdal'],
    packages: ['eventsource-parser'],
  },
  {
    name: 'FlashList',
    license: 'MIT',
    copyrights: ['2022-present, Shopify Inc.'],
    packages: ['@shopify/flash-list'],
  },
  {
    name: 'Gesture Handler',
    license: 'MIT',
    copyrights: ['2016 Software Mansion'],
    packages: ['react-native-gesture-handler'],
  },
  {
    name: 'i18next',
    license: 'MIT',
    copyrights: ['2011-present i18next'],
    packages: ['i18next', 'react-i18next'],
  },
  {
    name: 'Intl.PluralRules',
    license: 'ISC',
    copyrights: ['2015-2018 Eemeli Aro'],
    packages: ['intl-pluralrules'],
  },
  {
    name: 'Keyboard Controller',
    license: 'MIT',
    copyrights: ['2021 Kiryl Ziusko'],
    packages: ['react-native-keyboard-controller'],
  },
  {
    name: 'Luxon',
    license: 'MIT',
    copyrights: ['2019 JS Foundation and other contributors'],
    packages: ['luxon'],
  },
  {
    name: 'React Native Paper',
    license: 'MIT',
    copyrights: ['2017 Callstack'],
    packages: ['react-native-paper'],
  },
  {
    name: 'React Native Screens',
    license: 'MIT',
    copyrights: ['2018 Software Mansion'],
    packages: ['react-native-screens'],
  },
  {
    name: 'React Native SVG',
    license: 'MIT',
    copyrights: ['2015-2016 Horcrux'],
    packages: ['react-native-svg'],
  },
  {
    name: 'Reanimated, Worklets',
    license: 'MIT',
    copyrights: ['2016 Software Mansion'],
    packages: ['react-native-reanimated', 'react-native-worklets'],
  },
  {
    name: 'Safe Area Context',
    license: 'MIT',
    copyrights: ['2019 Th3rd Wave'],
    packages: ['react-native-safe-area-context'],
  },
  {
    name: 'TanStack Query',
    license: 'MIT',
    copyrights: ['2021-present Tanner Linsley'],
    packages: ['@tanstack/react-query'],
  },
  {
    name: 'Toast Message',
    license: 'MIT',
    copyrights: ['2019 Calin Tamas'],
    packages: ['react-native-toast-message'],
  },
  { name: 'Zod', license: 'MIT', copyrights: ['2025 Colin McDonnell'], packages: ['zod'] },
  { name: 'Zustand', license: 'MIT', copyrights: ['2019 Paul Henschel'], packages: ['zustand'] },
];
