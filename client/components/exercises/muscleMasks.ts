import type { ImageSourcePropType } from 'react-native';

/** Tintable masks from `npm run generate:images`: the cropped figure, and the muscle on it. */
export const MUSCLE_MASKS = {
  chest: {
    body: require('@/assets/muscles/chest-body.png'),
    muscle: require('@/assets/muscles/chest.png'),
  },
  back: {
    body: require('@/assets/muscles/back-body.png'),
    muscle: require('@/assets/muscles/back.png'),
  },
  shoulders: {
    body: require('@/assets/muscles/shoulders-body.png'),
    muscle: require('@/assets/muscles/shoulders.png'),
  },
  biceps: {
    body: require('@/assets/muscles/biceps-body.png'),
    muscle: require('@/assets/muscles/biceps.png'),
  },
  triceps: {
    body: require('@/assets/muscles/triceps-body.png'),
    muscle: require('@/assets/muscles/triceps.png'),
  },
  quads: {
    body: require('@/assets/muscles/quads-body.png'),
    muscle: require('@/assets/muscles/quads.png'),
  },
  hamstrings: {
    body: require('@/assets/muscles/hamstrings-body.png'),
    muscle: require('@/assets/muscles/hamstrings.png'),
  },
  glutes: {
    body: require('@/assets/muscles/glutes-body.png'),
    muscle: require('@/assets/muscles/glutes.png'),
  },
  calves: {
    body: require('@/assets/muscles/calves-body.png'),
    muscle: require('@/assets/muscles/calves.png'),
  },
  core: {
    body: require('@/assets/muscles/core-body.png'),
    muscle: require('@/assets/muscles/core.png'),
  },
} satisfies Record<string, { body: ImageSourcePropType; muscle: ImageSourcePropType }>;
