import { Image } from 'expo-image';
import { memo } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { imageUrl } from '@/services/news/imageUrl';
import { Byline, CATEGORY_LOOKS, CategoryBadge } from './ArticleFacts';

export const ArticleCard = memo(function ArticleCard({ article, selected, onOpen }) {
  const styles = useStyles();
  const [cover] = article.imageKeys;
  return (
    <Card edge={CATEGORY_LOOKS[article.category].tone} selected={selected} onPress={() => onOpen(article.id)}>
      <Row gap="md" align="flex-start">
        <Column gap="sm" grow>
          <CategoryBadge category={article.category} />
          <AppText variant="subheading" numberOfLines={3}>
            {article.title}
          </AppText>
        </Column>
        {cover && <Image source={imageUrl(cover)} accessibilityLabel="" style={styles.cover} />}
      </Row>
      <Byline article={article} />
    </Card>
  );
});

const useStyles = themedStyles(({ colors, radius, size }) => ({
  cover: { width: size.emblem, height: size.emblem, borderRadius: radius.xs, backgroundColor: colors.fill },
}));
