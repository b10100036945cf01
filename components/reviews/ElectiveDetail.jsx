import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/backend/OfflineBanner';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Offerings } from '@/components/electives/Offerings';
import { size } from '@/constants/tokens';
import { refreshReads } from '@/services/backend/queryClient';
import { reviewKeys, useElective } from '@/services/reviews/reviewReads';
import { AdviceList } from './advice/AdviceList';
import { AssessmentCard } from './detail/AssessmentCard';
import { Breakdown } from './detail/Breakdown';
import { CourseHeading } from './detail/CourseHeading';
import { ScoresCard } from './detail/ScoresCard';
import { WriteReviewButton } from './detail/WriteReviewButton';
import { YourReview } from './mine/YourReview';

function Detail({ electiveId, action, onScroll }) {
  const { t } = useTranslation();
  const { data: elective, error } = useElective(electiveId);
  const refetch = () => refreshReads(reviewKeys.elective(electiveId));
  if (!elective || (error && !error.transient)) {
    return (
      <Body>
        <ReadState read={{ error, refetch }} />
      </Body>
    );
  }
  return (
    <AdviceList elective={elective} isExplained={Boolean(error)} onScroll={onScroll}>
      {(showAdvice) => (
        <>
          <OfflineBanner error={error} onRetry={refetch} />
          <CourseHeading elective={elective} />
          <ScoresCard elective={elective} onReadAdvice={() => showAdvice()} />
          <AssessmentCard elective={elective} />
          {action}
          <YourReview elective={elective} />
          {/* One review is quicker to read than its averages. */}
          {elective.reviewCount > 1 && (
            <>
              <Breakdown by="teacher" groups={elective.teachers} onChoose={showAdvice} />
              <Breakdown by="term" groups={elective.terms} onChoose={showAdvice} />
            </>
          )}
          {Boolean(elective.description) && (
            <Section title={t('reviews.detail.about')}>
              <AppText selectable>{elective.description}</AppText>
            </Section>
          )}
          <Offerings elective={elective} />
        </>
      )}
    </AdviceList>
  );
}

/** An elective and its reviews, as the pane beside a tablet's list. */
export function ElectiveDetail({ electiveId }) {
  return <Detail key={electiveId} electiveId={electiveId} action={<WriteReviewButton electiveId={electiveId} />} />;
}

export function ElectiveScreen({ electiveId }) {
  const { t } = useTranslation();
  const { data } = useElective(electiveId);
  // The header takes over the course's name once its heading has scrolled away.
  const [isScrolled, setScrolled] = useState(false);
  const followScroll = ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > size.touch);
  return (
    <Screen
      title={isScrolled && data ? data.name : t('reviews.detail.title')}
      scroll={false}
      footer={data && <WriteReviewButton electiveId={electiveId} />}
    >
      <Detail key={electiveId} electiveId={electiveId} onScroll={followScroll} />
    </Screen>
  );
}
