import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { NOT_LIVE } from '../../../data/api/queryClient';
import { createStyles, radii } from '../../../ui';

const PLACEHOLDER_ASPECT_RATIO = 1.6;

/** Fills the column without being enlarged. An image that cannot be loaded is left out. */
export function ArticleImage({ uri, description }: { uri: string; description?: string }): ReactElement | null {
  const styles = useStyles();
  // The query caches the size, so a row that scrolls back into view has its height at once.
  const { data: size, isError } = useQuery({
    queryKey: ['imageSize', uri],
    queryFn: () =>
      // react-native-web has only the callback form of `getSize`.
      new Promise<{ maxWidth: number; aspectRatio: number }>((resolve, reject) => {
        Image.getSize(uri, (width, height) => resolve({ maxWidth: width, aspectRatio: width / height }), reject);
      }),
    staleTime: Infinity,
    meta: NOT_LIVE,
  });
  if (isError) {
    return null;
  }

  return (
    <Image source={{ uri }} accessible={Boolean(description)} aria-label={description} style={[styles.image, size]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: '100%',
    aspectRatio: PLACEHOLDER_ASPECT_RATIO,
    alignSelf: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
}));
