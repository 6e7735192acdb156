import licences from '@/assets/licences.json';

export interface LicenceNotice {
  name: string;
  licence: string;
  text: string;
}

export const CREDITS: LicenceNotice[] = [
  {
    name: 'Food data',
    licence: 'USDA · Public domain',
    text: 'Nutrients, portions and packaged products come from FoodData Central, published by the Agricultural Research Service of the U.S. Department of Agriculture. The data is in the public domain.',
  },
  {
    name: 'Body map',
    licence: 'react-native-body-highlighter · MIT',
    text: `The muscle outlines come from react-native-body-highlighter.\n\n${licences.bodyMapText.slice(licences.bodyMapText.indexOf('MIT License'))}`,
  },
  {
    name: 'Baloo 2 typeface',
    licence: 'Ek Type · SIL Open Font License 1.1',
    text: 'Copyright 2019 The Baloo 2 Project Authors. The full licence is under @expo-google-fonts/baloo-2 in the software list.',
  },
  {
    name: 'Icons',
    licence: 'Ionicons · MIT',
    text: 'The icons are Ionicons, by Ionic, under the MIT licence.',
  },
  {
    name: 'Word vectors',
    licence: 'Explosion · MIT and CC0',
    text: 'Your coach reads your messages with word vectors from Explosion’s spaCy model en_core_web_lg. The model is under the MIT licence, and lists its vectors as CC0.',
  },
  {
    name: 'Photo models',
    licence: 'Google · Apache 2.0',
    text: 'Photo estimates use Google’s AIY food classifier and mobile object labeler. The pose check uses Google’s MediaPipe Pose. All are under the Apache License 2.0, and run on Loadstar’s own server.',
  },
];

export const PACKAGES: LicenceNotice[] = licences.packages.map(({ name, licence, textIndex }) => ({
  name,
  licence: licence ?? 'See its licence',
  text:
    licences.texts[textIndex] ||
    `This package doesn’t include the text of its licence. See npmjs.com/package/${name}.`,
}));
