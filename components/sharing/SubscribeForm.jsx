import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { plainCode } from '@/domain/schemas/codes';
import { SHARE_CODE_LENGTH } from '@/domain/schemas/share';
import { previewShare } from '@/services/sharing/subscriptions';
import { CodeField } from './CodeField';
import { PreviewSheet } from './PreviewSheet';
import { useAction } from './useAction';

export function SubscribeForm({ onSubscribed }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [previewed, setPreviewed] = useState(null);
  const { run, busy, failure, reset } = useAction();

  function type(typed) {
    reset();
    setCode(plainCode(typed));
  }

  function preview() {
    Keyboard.dismiss();
    run(() => previewShare(code).then(setPreviewed));
  }

  function finish() {
    toast.success(t('sharing.subscribe.done'));
    onSubscribed();
  }

  return (
    <Column>
      <CodeField error={failure} onChange={type} />
      <Button
        label={t('sharing.subscribe.preview')}
        busy={busy}
        disabled={code.length < SHARE_CODE_LENGTH}
        onPress={preview}
      />
      {previewed && <PreviewSheet semester={previewed} onClose={() => setPreviewed(null)} onSubscribed={finish} />}
    </Column>
  );
}
