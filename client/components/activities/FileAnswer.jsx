import { Button } from '@/components/Button';
import { FileRow } from '@/components/FileRow';
import { IconButton } from '@/components/IconButton';
import { pickFileAnswer } from '@/services/answering';
import { showFailure } from '@/services/feedback';
import { downloadFile } from '@/services/files';
import { sizeText } from '#rules/files.js';

export function FileAnswer({ answer, onChange }) {
  const attach = () => pickFileAnswer().then((file) => file && onChange(file), showFailure);
  if (!answer) return <Button kind="quiet" icon="attach" label="Attach a file" onPress={attach} />;

  const { name, size, fileUrl } = answer;
  return (
    <FileRow name={name} detail={fileUrl ? sizeText(size) : `${sizeText(size)} · Not uploaded yet`}>
      {fileUrl && (
        <IconButton
          label={`Download ${name}`}
          icon="download-outline"
          color="brand"
          onPress={() => downloadFile(fileUrl, name).catch(showFailure)}
        />
      )}
      {onChange && (
        <IconButton
          label={`Remove ${name}`}
          icon="close"
          color="muted"
          onPress={() => onChange(null)}
        />
      )}
    </FileRow>
  );
}
