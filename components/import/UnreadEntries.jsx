import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';

export function UnreadEntries({ unread }) {
  const { t } = useTranslation();
  if (unread.length === 0) return null;
  return (
    <Section title={t('import.unread.title', { count: unread.length })}>
      <Card edge="danger">
        <AppText variant="caption" color="muted">
          {t('import.unread.text')}
        </AppText>
        <AppText selectable>{unread.map(({ text }) => text).join('\n\n')}</AppText>
      </Card>
    </Section>
  );
}
