import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { themedStyles } from '@/context/theme';
import { imageUrl } from '@/services/news/imageUrl';

const USUAL_SHAPE = 16 / 9;

/** A whole image at the column's width, which takes its own shape once it has loaded. */
export function ArticleImage({ imageKey, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    const retry = { label: t('common.retry'), onPress: () => setFailed(false) };
    return <Banner tone="neutral" icon="image-outline" text={t('news.imageFailed')} action={retry} />;
  }
  return (
    <Image
      source={imageUrl(imageKey)}
      accessible
      accessibilityLabel={label}
      style={[styles.image, { aspectRatio }]}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailed(true)}
    />
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  image: { width: '100%', borderRadius: radius.md, backgroundColor: colors.fill },
}));
