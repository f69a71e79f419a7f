import { Button } from '../../components/Button';
import { SheetMessage, type Explanation } from '../../components/SheetMessage';
import type { ErrorCode } from '../../core/AppError';
import { useAppDispatch } from '../../store/hooks';
import { importReset } from '../../store/importSlice';
import { openAppSettings } from '../../store/systemThunks';

const EXPLANATIONS: Partial<Record<ErrorCode, Explanation>> = {
  no_audio_track: {
    icon: 'volume-off',
    heading: 'This file has no audio track.',
    advice: 'Choose a song, or a video that has sound.',
  },
  unsupported_format: {
    icon: 'file-question-outline',
    heading: 'This format is not supported.',
    advice:
      'Choose an MP3, M4A, AAC, WAV, AIFF, FLAC, MP4 or MOV file. If this is one, it may be damaged: download it again.',
  },
  duration_limit_exceeded: {
    icon: 'timer-sand',
    heading: 'This file is longer than 20 minutes.',
    advice: 'Trim it to the part that you need, then import it again.',
  },
  protected_file: {
    icon: 'lock-outline',
    heading: "This file is protected and can't be edited.",
    advice:
      'Downloads from streaming services are locked. Use a copy that you bought or recorded.',
  },
  storage_full: {
    icon: 'database-alert-outline',
    heading: 'Storage is full.',
    advice:
      'Free some space on your phone, or delete a project that you no longer need. Then choose the file again.',
  },
  file_unavailable: {
    icon: 'cloud-off-outline',
    heading: 'This file could not be read.',
    advice:
      'If it is stored in the cloud, check your connection and try again.',
  },
  gallery_access_denied: {
    icon: 'image-lock-outline',
    heading: 'Giusto has no access to your videos.',
    advice:
      'It needs access only to read the sound of the video that you choose. Allow it in Settings, or import from Files.',
  },
};

const DEFAULT_EXPLANATION: Explanation = {
  icon: 'alert-circle-outline',
  heading: 'The import did not finish.',
  advice: 'Nothing was saved. Choose the file again, or try another one.',
};

interface ImportFailureProps {
  errorCode: ErrorCode;
  fileName: string;
  onRetry(): void;
  onChooseFiles(): void;
}

function NextSteps({
  errorCode,
  onRetry,
  onChooseFiles,
}: Omit<ImportFailureProps, 'fileName'>) {
  const dispatch = useAppDispatch();
  const showSources = () => dispatch(importReset());
  switch (errorCode) {
    case 'gallery_access_denied':
      return (
        <>
          <Button
            label="Open Settings"
            onPress={() => dispatch(openAppSettings()).finally(showSources)}
          />
          <Button
            label="Import from Files"
            variant="outlined"
            onPress={onChooseFiles}
          />
        </>
      );
    case 'file_unavailable':
      return (
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button
            label="Choose another file"
            variant="outlined"
            onPress={showSources}
          />
        </>
      );
    case 'storage_full':
    case 'unexpected_error':
      return <Button label="Choose a file" onPress={showSources} />;
    default:
      return <Button label="Choose another file" onPress={showSources} />;
  }
}

export function ImportFailure({ fileName, ...stepProps }: ImportFailureProps) {
  return (
    <SheetMessage
      {...(EXPLANATIONS[stepProps.errorCode] ?? DEFAULT_EXPLANATION)}
      fileName={fileName}
    >
      <NextSteps {...stepProps} />
    </SheetMessage>
  );
}
