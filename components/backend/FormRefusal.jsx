import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/common/Banner';

/** Why a form could not be sent, where no single field is at fault. */
export function FormRefusal({ form }) {
  const { errors } = useFormState({ control: form.control });
  return errors.root ? <Banner tone="danger" icon="alert-circle" text={errors.root.message} /> : null;
}
