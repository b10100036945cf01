import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { FormRefusal } from '@/components/backend/FormRefusal';
import { useSubmit } from '@/components/backend/useSubmit';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { themedStyles } from '@/context/theme';
import { articleSchema, NEWS_CATEGORIES } from '@/domain/schemas/news';
import { optionsOf } from '@/helpers/format';
import { goBack } from '@/helpers/goBack';
import { useSchemaForm } from '@/helpers/useSchemaForm';
import { deleteArticle, publishArticle, saveArticle } from '@/services/admin/changes';
import { ActionButton } from '../ActionButton';
import { RecordLoader } from '../RecordLoader';
import { ImagesField } from './ImagesField';

const BLANK = { category: NEWS_CATEGORIES[0], title: '', source: '', body: '', imageKeys: [] };

function ArticleForm({ heading, article = BLANK }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useSchemaForm(articleSchema, article);
  const { question, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [isUploading, setUploading] = useState(false);
  // If saving works and publishing fails, the next try must not make a second article.
  const savedId = useRef(article.id);
  const isPublished = article.status === 'published';

  function leave() {
    allowLeaving();
    goBack();
  }

  const saving = (publishes) => async (values) => {
    savedId.current = (await saveArticle(savedId.current, values)).id;
    if (publishes) await publishArticle(savedId.current);
    toast.success(t(publishes ? 'admin.news.published' : 'admin.saved'));
    leave();
  };
  const save = useSubmit(form, saving(false));
  const publish = useSubmit(form, saving(true));

  return (
    <Screen
      title={heading}
      actions={
        article.id && (
          <ActionButton
            kind="text"
            tone="danger"
            label={t('common.delete')}
            question={{ title: t('admin.news.deleteTitle'), text: t('admin.news.deleteText') }}
            run={() => deleteArticle(article.id).then(leave)}
          />
        )
      }
      footer={
        <>
          <FormRefusal form={form} />
          <Row>
            <Button
              kind={isPublished ? 'filled' : 'outlined'}
              label={t(article.status && article.status !== 'draft' ? 'common.save' : 'admin.news.saveDraft')}
              disabled={isUploading}
              style={styles.half}
              {...save}
            />
            {!isPublished && (
              <Button label={t('admin.publish')} disabled={isUploading} style={styles.half} {...publish} />
            )}
          </Row>
        </>
      }
    >
      <FormField
        form={form}
        name="category"
        as={ChoiceField}
        label={t('admin.fields.category')}
        options={optionsOf(t, 'news.categories', NEWS_CATEGORIES)}
      />
      <FormField form={form} name="title" label={t('admin.news.articleTitle')} />
      <FormField form={form} name="source" label={t('admin.news.source')} hint={t('admin.news.sourceHint')} />
      <FormField form={form} name="body" label={t('admin.news.body')} multiline style={styles.body} />
      <FormField form={form} name="imageKeys" as={ImagesField} busy={isUploading} onBusy={setUploading} />
      {question}
    </Screen>
  );
}

export function ArticleEditor({ id }) {
  const { t } = useTranslation();
  const heading = t(id ? 'admin.news.edit' : 'admin.news.add');
  return (
    <RecordLoader resource="news" id={id} title={heading}>
      {(article) => <ArticleForm heading={heading} article={article} />}
    </RecordLoader>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  half: { flex: 1, paddingHorizontal: space.md },
  body: { minHeight: 2 * size.textArea },
}));
