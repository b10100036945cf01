import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { importLink, openSessionEditor } from './links';

/** The buttons in the Timetable's header. `homeWeek` is given while another week is on show. */
export const TimetableActions = memo(function TimetableActions({ semester, homeWeek, onShowWeek }) {
  const { t } = useTranslation();
  return (
    <>
      {homeWeek && (
        <IconButton
          icon="arrow-undo-outline"
          color="primary"
          label={t('timetable.thisWeek')}
          onPress={() => onShowWeek(homeWeek)}
        />
      )}
      <IconButton
        icon="cloud-download-outline"
        label={t('timetable.import')}
        onPress={() => router.push(importLink(semester.id))}
      />
      <IconButton icon="add" filled label={t('timetable.session.add')} onPress={() => openSessionEditor(semester)} />
    </>
  );
});
