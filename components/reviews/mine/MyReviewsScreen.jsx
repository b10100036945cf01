import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconLine } from '@/components/common/IconLine';
import { Screen } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { openElective, openElectives } from '@/components/electives/routes';
import { useAccount } from '@/context/AccountProvider';
import { themedStyles } from '@/context/theme';
import { useUnsentReviews } from '@/services/reviews/ownReview';
import { useMyReviews } from '@/services/reviews/reviewReads';
import { DraftCard, PublishedCard, WaitingCard } from './ownCards';

function CourseLink({ elective }) {
  const styles = useStyles();
  return (
    <Touchable role="link" style={styles.link} onPress={() => openElective(elective.id)}>
      <AppText variant="heading" grow>
        {elective.name}
      </AppText>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function MyReviewsScreen() {
  const { t } = useTranslation();
  const { ready, user } = useAccount();
  const { waiting, drafts } = useUnsentReviews();
  const read = useMyReviews();
  const published = read.items.filter((review) => !waiting.some(({ elective }) => elective.id === review.electiveId));
  const isEmpty = published.length + waiting.length + drafts.length === 0;
  const browse = { label: t('electives.browse'), onPress: openElectives };
  return (
    <Screen title={t('reviews.mine.title')}>
      {!isEmpty && <IconLine icon="lock-closed-outline" text={t('reviews.mine.private')} />}
      {waiting.map((unsent) => (
        <WaitingCard key={unsent.elective.id} heading={<CourseLink elective={unsent.elective} />} {...unsent} />
      ))}
      {drafts.map((unsent) => (
        <DraftCard key={unsent.elective.id} heading={<CourseLink elective={unsent.elective} />} {...unsent} />
      ))}
      {ready && !user ? (
        <SignInPrompt message={t('reviews.mine.signIn')} />
      ) : (
        <ReadState read={read}>
          {() => (
            <>
              {published.map((review) => (
                <PublishedCard key={review.id} review={review} heading={<CourseLink elective={review.elective} />} />
              ))}
              {read.hasNextPage && (
                <Button
                  kind="soft"
                  label={t('reviews.advice.more')}
                  busy={read.isFetchingNextPage}
                  onPress={read.loadMore}
                />
              )}
              {isEmpty && (
                <EmptyState
                  icon="chatbox-ellipses-outline"
                  title={t('reviews.mine.none')}
                  text={t('reviews.mine.noneText')}
                  action={browse}
                />
              )}
            </>
          )}
        </ReadState>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch, marginTop: -space.sm },
}));
