import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Screen, TopBar } from '../components/Screen';
import { ImportSheet } from '../features/import/ImportSheet';
import { LibraryContent } from '../features/library/LibraryContent';
import type { ScreenProps } from '../navigation/routes';

/** Aligns the last icon, which is narrower than its touch target, with the page margin. */
const ICON_INSET = 13;

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const [isImportVisible, setIsImportVisible] = useState(false);
  return (
    <Screen>
      <TopBar
        leading={
          <AppText variant="title" role="heading" style={styles.title}>
            Giusto
          </AppText>
        }
      >
        <IconButton
          icon="book-open-outline"
          label="Guides"
          onPress={() => navigation.navigate('Guides')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.lastButton}
        />
      </TopBar>
      <LibraryContent onImport={() => setIsImportVisible(true)} />
      <ImportSheet
        isVisible={isImportVisible}
        onClose={() => setIsImportVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 30, lineHeight: 36 },
  lastButton: { marginRight: -ICON_INSET },
});
