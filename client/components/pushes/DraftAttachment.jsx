import { Button } from '@/components/Button';
import { FileRow } from '@/components/FileRow';
import { IconButton } from '@/components/IconButton';
import { FieldError } from '@/components/Input';
import { Meter } from '@/components/Meter';
import { Stack } from '@/components/Stack';
import {
  chooseAttachment,
  removeAttachment,
  uploadAttachment,
  usePushDraft,
} from '@/stores/pushDraft';
import { sizeText } from '#rules/files.js';

function Remove({ label = 'Remove file' }) {
  return <IconButton label={label} icon="close" color="muted" onPress={removeAttachment} />;
}

function Uploading({ picked, progress, failure }) {
  if (failure) {
    return (
      <FileRow name={picked.name} detail="Not uploaded">
        <Button compact label="Retry" onPress={() => uploadAttachment(picked)} />
        <Remove />
      </FileRow>
    );
  }
  return (
    <>
      <FileRow name={picked.name} detail={`Uploading, ${Math.floor(progress * 100)}%`}>
        <Remove label="Cancel upload" />
      </FileRow>
      <Meter label="Upload" value={progress} max={1} />
    </>
  );
}

/** The draft's file: to choose, on its way up, or ready to send. */
export function DraftAttachment() {
  const { file, upload } = usePushDraft();
  if (file) {
    return (
      <FileRow name={file.name} detail={`${sizeText(file.size)}, ready to send`}>
        <Remove />
      </FileRow>
    );
  }
  return (
    <Stack gap="tight">
      {upload?.picked ? (
        <Uploading {...upload} />
      ) : (
        <Button
          kind="quiet"
          icon="attach"
          label="Attach a file, up to 25 MB"
          onPress={chooseAttachment}
        />
      )}
      <FieldError message={upload?.failure?.message} />
    </Stack>
  );
}
