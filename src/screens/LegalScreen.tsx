import { Article } from '../components/Article';
import { LEGAL_DOCUMENTS } from '../features/legal/legalDocuments';
import { PageScreen } from '../navigation/PageScreen';
import type { ScreenProps } from '../navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <PageScreen title={title}>
      <Article sections={sections} />
    </PageScreen>
  );
}
