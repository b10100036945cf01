import { useLocalSearchParams } from 'expo-router';
import { ElectiveEditor } from '@/components/admin/catalogue/ElectiveEditor';

export default function AdminElective() {
  const { id } = useLocalSearchParams();
  return <ElectiveEditor id={id} />;
}
