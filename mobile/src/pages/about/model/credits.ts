/** Third-party work that ships in the app. Names and licence titles are not translated. */
export const CREDITS = [
  {
    name: 'Fluent Emoji © Microsoft Corporation',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE',
  },
  {
    name: 'Nunito © The Nunito Project Authors',
    license: 'OFL 1.1',
    url: 'https://github.com/googlefonts/nunito/blob/main/OFL.txt',
  },
  {
    name: 'Pretendard © Kil Hyung-jin',
    license: 'OFL 1.1',
    url: 'https://github.com/orioncactus/pretendard/blob/main/LICENSE',
  },
  {
    name: 'Ionicons © Ionic',
    license: 'MIT',
    url: 'https://github.com/ionic-team/ionicons/blob/main/LICENSE',
  },
  {
    name: 'React Native © Meta Platforms, Inc.',
    license: 'MIT',
    url: 'https://github.com/facebook/react-native/blob/main/LICENSE',
  },
  {
    name: 'Expo © 650 Industries, Inc.',
    license: 'MIT',
    url: 'https://github.com/expo/expo/blob/main/LICENSE',
  },
];
