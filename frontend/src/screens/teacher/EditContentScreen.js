import { useTranslation } from 'react-i18next';
import ContentEditForm from '../../components/library/ContentEditForm';
import QueryScreen from '../../components/ui/QueryScreen';
import useLibraryItem from '../../hooks/library/useLibraryItem';

export default function EditContentScreen({ route }) {
  const { t } = useTranslation('library');
  const query = useLibraryItem(route.params.contentId);
  const layoutProps = { title: t('edit.title'), closable: true };
  return (
    <QueryScreen query={query} {...layoutProps}>
      {(content) => <ContentEditForm content={content} {...layoutProps} />}
    </QueryScreen>
  );
}
