import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadState } from '@/components/backend/ReadState';
import { AppText } from '@/components/common/AppText';
import { Body } from '@/components/common/Body';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Offerings } from '@/components/electives/Offerings';
import { size } from '@/constants/tokens';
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

const SCROLL_REPORT_MS = 100;

function Detail({ electiveId, action, onScroll }) {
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
    <Body ref={scrollRef} onScroll={onScroll} scrollEventThrottle={SCROLL_REPORT_MS}>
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
