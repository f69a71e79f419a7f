import { GUIDE_IDS } from '../core/guide';
import { GuideRow } from '../features/guides/GuideRow';
import { GUIDES } from '../features/guides/guides';
import { PageScreen } from '../navigation/PageScreen';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>) {
  const guidesSeen = useAppSelector(state => state.preferences.guidesSeen);
  return (
    <PageScreen
      title="Guides"
      subtitle={`${guidesSeen.length} of ${GUIDE_IDS.length} seen`}
    >
      {GUIDE_IDS.map(guideId => (
        <GuideRow
          key={guideId}
          guide={GUIDES[guideId]}
          isSeen={guidesSeen.includes(guideId)}
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      ))}
    </PageScreen>
  );
}
