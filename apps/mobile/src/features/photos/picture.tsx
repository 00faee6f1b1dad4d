import type { Photo } from '@foyer/contracts/photos';
import { RADII } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SignedImage } from './signed-image';

/** The picture of a post, coupon or reward. Renders nothing without one. */
export function Picture({ picture }: { picture: Photo | null }): ReactElement | null {
  if (!picture) return null;
  return (
    <SignedImage path={picture.url} placeholderPath={picture.thumbnailUrl} style={styles.picture} />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: RADII.control },
});
