import { useTranslation } from 'react-i18next';
import ContentEditForm from '../../components/library/ContentEditForm';
import RecordScreen from '../../components/ui/RecordScreen';
import useLibraryItem from '../../hooks/library/useLibraryItem';

export default function EditContentScreen({ route }) {
  const { t } = useTranslation('library');
  const query = useLibraryItem(route.params.contentId);
  const layoutProps = { title: t('edit.title'), closable: true };
  return (
    <RecordScreen query={query} {...layoutProps}>
      {(content) => <ContentEditForm content={content} {...layoutProps} />}
    </RecordScreen>
  );
}
