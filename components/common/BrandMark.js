import { Image } from 'expo-image';

import brandMarkImage from '../../assets/brand-mark.png';

/** The porch-and-heart mark in white. scripts/generateIcons.mjs writes the image. */
export function BrandMark({ size = 68 }) {
  return <Image aria-hidden source={brandMarkImage} style={{ width: size, height: size }} />;
}
