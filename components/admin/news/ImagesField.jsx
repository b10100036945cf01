import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { themedStyles } from '@/context/theme';
import { MAX_IMAGE_BYTES, MAX_IMAGES } from '@/domain/schemas/news';
import { uploadImage } from '@/services/admin/changes';
import { explainError } from '@/services/backend/explainError';
import { pickImages } from '@/services/files/pickImages';
import { imageUrl } from '@/services/news/imageUrl';

const LIMITS = { images: MAX_IMAGES, megabytes: MAX_IMAGE_BYTES / 2 ** 20 };

/** Images are uploaded as they are picked, so the field's value is their keys. */
export function ImagesField({ value: keys, onChange, error, busy, onBusy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failure, setFailure] = useState('');

  const explain = (cause) => setFailure(cause.kind ? explainError(cause, t) : t('admin.unreadableFile'));

  async function add() {
    setFailure('');
    const added = [...keys];
    try {
      const images = await pickImages(MAX_IMAGES - keys.length, MAX_IMAGE_BYTES);
      onBusy(true);
      for (const bytes of images) {
        if (added.length === MAX_IMAGES || !bytes) setFailure(t('admin.news.imagesLeftOut', LIMITS));
        else await upload(bytes, added);
      }
    } catch (cause) {
      explain(cause);
    }
    onBusy(false);
  }

  /** One file that is no image does not hold up the others. */
  async function upload(bytes, added) {
    try {
      added.push(await uploadImage(bytes));
      onChange([...added]);
    } catch (cause) {
      if (cause.kind !== 'refused') throw cause;
      explain(cause);
    }
  }

  return (
    <Field label={t('admin.news.images')} hint={t('admin.news.imagesHint', LIMITS)} error={failure || error}>
      <Row wrap>
        {keys.map((key, index) => (
          <View key={key}>
            <Image
              source={imageUrl(key)}
              accessibilityLabel={t('admin.news.image', { number: index + 1 })}
              style={styles.image}
            />
            <IconButton
              icon="close"
              label={t('admin.news.removeImage', { number: index + 1 })}
              disabled={busy}
              style={styles.remove}
              onPress={() => onChange(keys.filter((other) => other !== key))}
            />
          </View>
        ))}
      </Row>
      {keys.length < MAX_IMAGES && (
        <Row>
          <Button
            kind="soft"
            compact
            icon="image-outline"
            label={t('admin.news.addImages')}
            busy={busy}
            onPress={add}
          />
        </Row>
      )}
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  image: { width: size.textArea, height: size.textArea, borderRadius: radius.md, backgroundColor: colors.fill },
  remove: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.card },
}));
