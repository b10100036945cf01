import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** For a form in a sheet: `mayDiscard()` asks first if there are changes. Render `question` in the sheet. */
export function useDiscardQuestion(isDirty, wordsKey = 'common.discard', tone) {
  const { t } = useTranslation();
  const [confirm, question] = useConfirm();
  const mayDiscard = async () => !isDirty || confirm({ ...t(wordsKey, { returnObjects: true }), tone });
  return { mayDiscard, question };
}

/** For a form that is a screen: going back asks first if there are changes. Call `allowLeaving()` once saved. */
export function useDiscardGuard(isDirty, wordsKey, tone) {
  const navigation = useNavigation();
  const { mayDiscard, question } = useDiscardQuestion(isDirty, wordsKey, tone);
  const saved = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (saved.current || (await mayDiscard())) navigation.dispatch(data.action);
  });
  return { question, allowLeaving: () => (saved.current = true) };
}
