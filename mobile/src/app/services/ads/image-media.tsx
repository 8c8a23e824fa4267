import type { LoadedAd } from '@pinecap/mobile/shared/platform';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export async function loadImageMedia(uri: string): Promise<Pick<LoadedAd, 'Media' | 'release'>> {
  const image = await Image.loadAsync({ uri });
  return {
    Media: () => <Image source={image} contentFit="cover" style={StyleSheet.absoluteFill} />,
    release: () => image.release(),
  };
}
