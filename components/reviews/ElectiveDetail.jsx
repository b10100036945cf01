import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Offerings } from '@/components/electives/Offerings';
import { useAccount } from '@/context/AccountProvider';
import { refreshReads } from '@/services/backend/queryClient';
import { reviewKeys, useElective } from '@/services/reviews/reviewReads';
import { AdviceSection } from './advice/AdviceSection';
import { AssessmentCard } from './detail/AssessmentCard';
import { Breakdown } from './detail/Breakdown';
import { CourseHeading } from './detail/CourseHeading';
import { ScoresCard } from './detail/ScoresCard';
import { WriteReviewButton } from './detail/WriteReviewButton';
import { YourReview } from './mine/YourReview';
import { useAnchors } from './useAnchors';

function Detail({ electiveId, action }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const read = useElective(electiveId);
  const { scrollRef, anchor, scrollTo } = useAnchors();
  const [view, setView] = useState({ sort: 'helpful' });

  function showAdvice(filter) {
    setView({ sort: view.sort, ...filter });
    scrollTo('advice');
  }

  return (
    <Body ref={scrollRef}>
      <ReadState read={{ ...read, refetch: () => refreshReads(reviewKeys.elective(electiveId)) }}>
        {(elective) => (
          <>
            <CourseHeading elective={elective} />
            <ScoresCard elective={elective} onReadAdvice={() => showAdvice()} />
            <AssessmentCard elective={elective} />
            {action}
            <YourReview elective={elective} />
            <Breakdown by="teacher" groups={elective.teachers} onChoose={showAdvice} />
            <Breakdown by="term" groups={elective.terms} onChoose={showAdvice} />
            {Boolean(elective.description) && (
              <Section title={t('reviews.detail.about')}>
                <AppText selectable>{elective.description}</AppText>
              </Section>
            )}
            <Offerings elective={elective} />
            {elective.reviewCount > 0 && (
              <View ref={anchor('advice')}>
                {/* The key keeps one account's list from lingering while the next one's loads. */}
                <AdviceSection
                  key={user?.id}
                  elective={elective}
                  view={view}
                  onChangeView={setView}
                  isExplained={Boolean(read.error)}
                />
              </View>
            )}
          </>
        )}
      </ReadState>
    </Body>
  );
}

/** An elective and its reviews, as the pane beside a tablet's list. */
export function ElectiveDetail({ electiveId }) {
  return <Detail key={electiveId} electiveId={electiveId} action={<WriteReviewButton electiveId={electiveId} />} />;
}

export function ElectiveScreen({ electiveId }) {
  const { t } = useTranslation();
  const { data } = useElective(electiveId);
  return (
    <Screen
      title={t('reviews.detail.title')}
      scroll={false}
      footer={data && <WriteReviewButton electiveId={electiveId} />}
    >
      <Detail key={electiveId} electiveId={electiveId} />
    </Screen>
  );
}
