import { LicenseRow } from '../features/settings/LicenseRow';
import licenses from '../features/settings/licenses.json';
import { PageScreen } from '../navigation/PageScreen';

export function LicensesScreen() {
  return (
    <PageScreen title="Licences" subtitle="Open source in Giusto">
      {licenses.map(entry => (
        <LicenseRow key={entry.name} {...entry} />
      ))}
    </PageScreen>
  );
}
