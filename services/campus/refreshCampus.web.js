import { backend } from '@/services/backend/client';
import { useCampusStore } from './campusStore';

export function refreshCampus() {
  backend.get('/campus').then(
    (served) => useCampusStore.setState({ served }),
    // Without a network the stored copy stands.
    () => {},
  );
}
