import { useState } from 'react';
import { Screen } from '@/components/common/Screen';
import { useAdminRecord } from '@/services/admin/reads';
import { AdminGate } from './AdminGate';
import { AdminReadState } from './AdminReadState';

function Loader({ resource, id, title, children }) {
  const read = useAdminRecord(resource, id);
  const [record, setRecord] = useState();
  if (read.data && !record) setRecord(read.data);
  if (record || !id) return children(record);
  return (
    <Screen title={title}>
      <AdminReadState read={read} />
    </Screen>
  );
}

/** Calls `children` with the record as it was first read, or with nothing for a new one. Later reads cannot close the form. */
export function RecordLoader(props) {
  return (
    <AdminGate>
      <Loader {...props} />
    </AdminGate>
  );
}
