import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Banner } from '@/components/common/Banner';
import { Body } from '@/components/common/Body';
import { Button } from '@/components/common/Button';
import { Loading } from '@/components/common/Loading';
import { Screen } from '@/components/common/Screen';
import { SplitView } from '@/components/common/SplitView';
import { goBack } from '@/helpers/goBack';
import { useIsWide } from '@/helpers/useIsWide';
import { importCatalogue } from '@/services/admin/changes';
import { useImportPreview } from '@/services/admin/useImportPreview';
import { explainError, translateSentence } from '@/services/backend/explainError';
import { ImportChoices } from './ImportChoices';
import { ImportPreview } from './ImportPreview';

const NO_CHOICES = { map: {}, only: { column: null, values: [] }, term: null, archiveMissing: false };

const describeFailure = (t, error) =>
  error.code === 'importRefused'
    ? [translateSentence(t, error.fields.file), error.fields.detail].filter(Boolean).join(': ')
    : explainError(error, t);

export function FileImport({ file, onChooseAnother }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [choices, setChoices] = useState(NO_CHOICES);
  const { data: report, error, isFetching, refetch } = useImportPreview(file, choices);
  const importing = useMutation({
    mutationFn: () => importCatalogue(file, choices),
    onSuccess({ added, changed, archived }) {
      toast.success(t('admin.import.done', { added: added.count, changed: changed.count, archived: archived.count }));
      goBack();
    },
  });

  const options = (
    <>
      <Banner
        tone="neutral"
        icon="document-text-outline"
        title={file.name}
        action={{ label: t('admin.import.another'), onPress: onChooseAnother }}
      />
      {report && (
        <ImportChoices report={report} choices={choices} onChange={(change) => setChoices({ ...choices, ...change })} />
      )}
    </>
  );
  const outcome = (
    <>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('admin.import.failed')}
          text={describeFailure(t, error)}
          action={error.code === 'importRefused' ? undefined : { label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {report ? <ImportPreview report={report} /> : !error && <Loading />}
    </>
  );
  const changeCount = report?.courseCount && report.added.count + report.changed.count + report.archived.count;
  const footer = report && (
    <>
      {importing.error && <Banner tone="danger" icon="alert-circle" text={describeFailure(t, importing.error)} />}
      <Button
        label={isFetching ? t('admin.import.checking') : t('admin.import.confirm', { count: changeCount })}
        busy={isFetching || importing.isPending}
        disabled={Boolean(error) || changeCount === 0}
        onPress={() => importing.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('admin.import.title')} scroll={false} footer={footer}>
      <SplitView
        list={
          <Body>
            {options}
            {!isWide && outcome}
          </Body>
        }
        detail={<Body>{outcome}</Body>}
      />
    </Screen>
  );
}
