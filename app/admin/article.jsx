import { useLocalSearchParams } from 'expo-router';
import { ArticleEditor } from '@/components/admin/news/ArticleEditor';

export default function AdminArticle() {
  const { id } = useLocalSearchParams();
  return <ArticleEditor id={id} />;
}
