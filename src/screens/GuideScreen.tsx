import { useEffect } from 'react';
import { Article } from '../components/Article';
import { GUIDES } from '../features/guides/guides';
import { ScenePlayer } from '../features/guides/ScenePlayer';
import { PageScreen } from '../navigation/PageScreen';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { guideSeen } from '../store/preferencesSlice';

export function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const { guideId } = route.params;
  const { title, scene, sections } = GUIDES[guideId];
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(guideSeen(guideId));
  }, [dispatch, guideId]);

  return (
    <PageScreen title={title}>
      <ScenePlayer scene={scene} />
      <Article sections={sections} />
    </PageScreen>
  );
}
